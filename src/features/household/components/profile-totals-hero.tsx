export function ProfileTotalsHero(): null {
  return null;
}
