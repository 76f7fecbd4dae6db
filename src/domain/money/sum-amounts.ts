export function sumAmounts(items: readonly { readonly amount: number }[]): number {
  return items.reduce((sum, item) => sum + item.amount, 0);
}
