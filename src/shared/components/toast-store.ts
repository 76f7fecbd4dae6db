import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import type { Action } from "./notice";

const DEFAULT_DURATION_MS = 4000;

interface ToastOptions {
  readonly isError?: boolean;
  readonly action?: Action;
  readonly durationMs?: number;
}

export interface Toast extends ToastOptions {
  readonly id: number;
  readonly message: string;
}

interface ToastState {
  readonly toasts: readonly Toast[];
  /** Mounted hosts, oldest first. Only the last one renders, because a sheet covers the others. */
  readonly hostIds: readonly string[];
}

export const useToastStore = create<ToastState>(() => ({ toasts: [], hostIds: [] }));

let lastToastId = 0;

/** Replaces earlier toasts, except those that still offer an action. Returns the toast's id. */
export function showToast(message: string, options: ToastOptions = {}): number {
  lastToastId += 1;
  const id = lastToastId;
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((toast) => toast.action), { id, message, ...options }],
  }));
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(() => dismissToast(id), options.durationMs ?? DEFAULT_DURATION_MS);
  return id;
}

export function showErrorToast(message: string): void {
  showToast(message, { isError: true });
}

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
