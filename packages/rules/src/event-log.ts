/** The point events that no undo removed, in order. An undo removes the latest point still standing. */
export function standingPoints<E extends { undo: boolean }>(events: readonly E[]): E[] {
  const standing: E[] = [];
  for (const event of events) {
    if (event.undo) standing.pop();
    else standing.push(event);
  }
  return standing;
}
