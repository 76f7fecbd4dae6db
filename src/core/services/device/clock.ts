import type { Clock } from "@/core/services/services";

export const systemClock: Clock = { getNow: () => new Date() };
