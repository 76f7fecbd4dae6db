import AsyncStorage from "@react-native-async-storage/async-storage";

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs `write` after every earlier one has settled, so each sees the stores as the last left them. */
export function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  const result = lastWrite.then(write, write);
  lastWrite = result;
  return result;
}

export function writeRecord(key: string, record: object): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(record));
}

/** One storage call, which removes `keys` in order. */
export function removeRecords(keys: readonly string[]): Promise<void> {
  return AsyncStorage.multiRemove(keys);
}
