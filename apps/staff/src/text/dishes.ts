import { groupBy, unitsOf } from '@garson/domain';

/** "4 Lahmacun, 3 Ayran", however many lines each dish is spread over. */
export function dishList(lines: readonly { qty: number; name: string }[]): string {
  return [...groupBy(lines, ({ name }) => name)].map(([name, same]) => `${unitsOf(same)}\u00a0${name}`).join(', ');
}
