import type { Menu } from '@garson/contract';
import { lineRefusal } from '@garson/domain';
import { type CartLine, choicesOf, lineOf } from './cart';

/** Why the server would refuse this line now, or null. */
export function lineProblem(line: CartLine, menu: Menu): string | null {
  const item = menu.items.find(({ id }) => id === line.itemId);
  return lineRefusal(line, item)?.message ?? null;
}

/** Earlier lines once more, at today's prices and to be cooked now, with the names of those that cannot be had. */
export function repeatLines(earlier: readonly CartLine[], menu: Menu): { lines: CartLine[]; missing: string[] } {
  const lines: CartLine[] = [];
  const missing: string[] = [];
  for (const old of earlier) {
    const item = menu.items.find(({ id }) => id === old.itemId);
    const line = item && lineOf(item, { ...choicesOf(old), course: 1 });
    if (line?.options.length === old.options.length && !lineProblem(line, menu)) lines.push(line);
    else missing.push(old.name);
  }
  return { lines, missing };
}
