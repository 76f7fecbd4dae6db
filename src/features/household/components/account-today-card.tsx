export function AccountTodayCard(_props: { readonly account: unknown }): null {
  return null;
}
