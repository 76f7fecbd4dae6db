export function DeadlinesScreen(): null {
  return null;
}
