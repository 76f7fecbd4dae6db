export function HraFormScreen(): null {
  return null;
}
