export function LoanFormScreen(_props: { readonly type: unknown }): null {
  return null;
}
