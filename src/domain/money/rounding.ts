// Binary floats store some exact halves slightly low (1.005 * 100 is 100.49999999999999).
const HALF_TOLERANCE = 1e-7;

/** Nearest rupee; 50 paise rounds up. */
export function roundToRupee(amount: number): number {
  return Math.floor(amount + 0.5 + HALF_TOLERANCE);
}

/** Nearest paisa; half a paisa rounds up. */
export function roundToPaisa(amount: number): number {
  return roundToRupee(amount * 100) / 100;
}

/** Sections 288A and 288B: drop the paise, then take the nearest ₹10, with ₹5 rounding up. */
export function roundToTenRupees(amount: number): number {
  return Math.floor((amount + 5 + HALF_TOLERANCE) / 10) * 10;
}
