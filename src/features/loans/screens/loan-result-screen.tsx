export function LoanResultScreen(_props: { readonly calculation: unknown }): null {
  return null;
}
