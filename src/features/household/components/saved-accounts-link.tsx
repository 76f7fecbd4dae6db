export function SavedAccountsLink(): null {
  return null;
}
