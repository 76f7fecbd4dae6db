export function TaxFormScreen(_props: { readonly salaryMonth?: string }): null {
  return null;
}
