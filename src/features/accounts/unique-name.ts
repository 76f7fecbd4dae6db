import { MAX_NAME_LENGTH } from "@/domain/limits";

function appendSuffix(name: string, suffix: string): string {
  const keptCodePoints = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return keptCodePoints.join("").trimEnd() + suffix;
}

/**
 * `baseName` and `suffix`, numbered from 2 if one of `accounts` has that name: "Flat copy 2".
 * `baseName` is truncated to keep the result within `MAX_NAME_LENGTH`.
 */
export function buildUniqueName(
  baseName: string,
  accounts: readonly { readonly name: string }[],
  suffix = "",
): string {
  const usedNames = new Set(accounts.map(({ name }) => name));
  let uniqueName = appendSuffix(baseName, suffix);
  for (let ordinal = 2; usedNames.has(uniqueName); ordinal += 1) {
    uniqueName = appendSuffix(baseName, `${suffix} ${ordinal}`);
  }
  return uniqueName;
}
