const FORMAT_VERSION = 1;

const KEY_PATTERN = /^lakhwise:v(\d+):/;

export type RecordKind = "profile" | "account" | "reminder" | "rate" | "setting";

/** `lakhwise:v1:account:<id>` */
export function buildKey(kind: RecordKind, id: string): string {
  return `lakhwise:v${FORMAT_VERSION}:${kind}:${id}`;
}

/** Holds an unreadable value that a write displaced. It has no version, so no load reads it. */
export function buildBackupKey(id: string): string {
  return `lakhwise:unreadable:${id}`;
}

function getKeyVersion(key: string): number {
  return Number(KEY_PATTERN.exec(key)?.[1] ?? 0);
}

export function isCurrentFormatKey(key: string): boolean {
  return getKeyVersion(key) === FORMAT_VERSION;
}

export function isNewerFormatKey(key: string): boolean {
  return getKeyVersion(key) > FORMAT_VERSION;
}
