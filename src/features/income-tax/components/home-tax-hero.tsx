export function HomeTaxHero(): null {
  return null;
}
