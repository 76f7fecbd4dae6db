// Each export registers one financial year.
export { default as fy2024 } from "./2024-25.json";
export { default as fy2025 } from "./2025-26.json";
export { default as fy2026 } from "./2026-27.json";
