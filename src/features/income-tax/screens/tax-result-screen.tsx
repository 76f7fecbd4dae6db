export function TaxResultScreen(_props: { readonly input: unknown }): null {
  return null;
}
