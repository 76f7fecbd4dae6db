import { randomUUID } from "node:crypto";

import { summarizeAccount } from "@/domain/accounts/summarize-account";

const TIMESTAMP = new Date("2026-12-05T10:00").toISOString();

export function buildProfile(overrides) {
  return { id: "me", name: "Me", ageBand: "<60", createdAt: TIMESTAMP, ...overrides };
}

export function buildAccount(calculation, overrides) {
  return {
    ...calculation,
    id: randomUUID(),
    profileId: "me",
    name: "Account",
    isPlan: false,
    hasMaturityReminder: false,
    lastResult: { ...summarizeAccount(calculation), computedAt: TIMESTAMP },
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
