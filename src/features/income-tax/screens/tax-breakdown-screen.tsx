export function TaxBreakdownScreen(): null {
  return null;
}
