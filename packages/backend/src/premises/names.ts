import { foldText, Refusal } from '@garson/domain';

const MAX_NAMED = 5;

/** Names that differ only in case or accents look the same to staff, and to the menu's import. */
export function assertNamesFree(what: string, wanted: readonly string[], others: readonly string[]): void {
  const taken = new Set(others.map(foldText));
  for (const name of wanted) {
    if (taken.has(foldText(name))) throw new Refusal('nameTaken', `“${name}” adında bir ${what} zaten var.`);
    taken.add(foldText(name));
  }
}

/** For a new row, or the renamed one that has `ownId`. */
export function assertNameFree(
  what: string,
  name: string,
  rows: readonly { id: string; name: string }[],
  ownId?: string,
): void {
  assertNamesFree(
    what,
    [name],
    rows.filter(({ id }) => id !== ownId).map((row) => row.name),
  );
}

export function assertAtMost(limit: number, count: number, what: string): void {
  if (count > limit) throw new Refusal('limitReached', `En çok ${limit} ${what} olabilir.`);
}

/** `Ali, Ece`, or the first few of many. */
export function listOf(names: readonly string[]): string {
  const more = names.length - MAX_NAMED;
  return names.slice(0, MAX_NAMED).join(', ') + (more > 0 ? ` ve ${more} tane daha` : '');
}
