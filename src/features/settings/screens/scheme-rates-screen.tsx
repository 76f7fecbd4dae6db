export function SchemeRatesScreen(): null {
  return null;
}
