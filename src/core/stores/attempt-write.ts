import { showErrorToast } from "@/shared/components/toast-store";

/** A write that a product rule forbids. `message` is written for the user. */
export class RefusedWriteError extends Error {}

/** Resolves to whether `write` succeeded, and shows an error toast when it did not. */
export async function attemptWrite(
  write: Promise<unknown>,
  failureMessage = "Couldn’t save. Nothing was changed. Free some storage and try again.",
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    showErrorToast(error instanceof RefusedWriteError ? error.message : failureMessage);
    return false;
  }
}
