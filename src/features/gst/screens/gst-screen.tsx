export function GstScreen(): null {
  return null;
}
