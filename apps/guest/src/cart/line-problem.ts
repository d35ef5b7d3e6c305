import type { GuestItem, GuestMenu } from '@garson/contract';
import { type ChosenLine, lineRefusal, type Refusal, waiterOnlyRefusal } from '@garson/domain';

export function findItem(menu: GuestMenu, itemId: string): GuestItem | undefined {
  return menu.categories.flatMap(({ items }) => items).find(({ id }) => id === itemId);
}

/** How the server would refuse this line now, or null. */
export function lineProblem(line: ChosenLine, menu: GuestMenu): Refusal | null {
  const item = findItem(menu, line.itemId);
  return (item && waiterOnlyRefusal(item, menu)) ?? lineRefusal(line, item);
}
