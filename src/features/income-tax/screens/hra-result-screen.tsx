export function HraResultScreen(_props: { readonly input: unknown }): null {
  return null;
}
