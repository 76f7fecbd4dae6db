import AsyncStorage from "@react-native-async-storage/async-storage";

/** The library's mock implements every other method through these. */
const STORAGE_METHODS = ["getAllKeys", "multiGet", "multiSet", "multiRemove"];

const originalMethods = { ...AsyncStorage };

function restoreStorage() {
  for (const method of STORAGE_METHODS) {
    AsyncStorage[method] = originalMethods[method];
  }
}

afterEach(restoreStorage);

/** Passes each later storage call to `interceptor(runCall, callIndex)`. */
export function interceptStorageCalls(interceptor) {
  const counter = { callCount: 0 };
  for (const method of STORAGE_METHODS) {
    AsyncStorage[method] = async (...args) =>
      interceptor(() => originalMethods[method](...args), counter.callCount++);
  }
  return counter;
}

/** Rejects the storage call at `failingCallIndex`, where 0 is the next call. */
export function failStorageCall(failingCallIndex = 0) {
  interceptStorageCalls((runCall, callIndex) =>
    callIndex === failingCallIndex
      ? Promise.reject(new Error(`Injected failure at callIndex=${callIndex}`))
      : runCall(),
  );
}

/** Every stored key and its text, read past any interceptor. */
export async function dumpStorage() {
  return Object.fromEntries(await originalMethods.multiGet(await originalMethods.getAllKeys()));
}

export async function listStoredAccountNames() {
  return Object.entries(await dumpStorage())
    .filter(([key]) => key.startsWith("lakhwise:v1:account:"))
    .map(([, json]) => JSON.parse(json).name)
    .sort();
}
