export function ProfileSwitcher(): null {
  return null;
}
