import { MAX_NAME_LENGTH } from "@/domain/limits";

function appendSuffix(name: string, suffix: string): string {
  const keptCodePoints = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return keptCodePoints.join("").trimEnd() + suffix;
}

/** "Flat copy", then "Flat copy 2". `name` is truncated to keep the result within the limit. */
export function buildCopyName(name: string, usedNames: readonly string[]): string {
  let copyName = appendSuffix(name, " copy");
  for (let copyNumber = 2; usedNames.includes(copyName); copyNumber += 1) {
    copyName = appendSuffix(name, ` copy ${copyNumber}`);
  }
  return copyName;
}
