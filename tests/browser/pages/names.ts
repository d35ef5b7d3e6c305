/** Matches an accessible name by its beginning, so that `T1, ` does not find T10. */
export function startingWith(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
