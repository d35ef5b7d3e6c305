import { chosenOptions, type Option, type OptionGroup, priceLine, type SellableItem, unitPriceOf } from './menu';
import { type Kurus, sum, times } from './money';
import { Refusal } from './refusal';

/** A line in a waiter's or guest's cart. It keeps the name and price that they saw, so that a later change is noticed. */
export interface ChosenLine {
  itemId: string;
  name: string;
  options: Option[];
  unitPrice: Kurus;
  qty: number;
  note: string;
}

export function chooseLine(
  item: SellableItem & { id: string },
  { optionIds, qty, note }: { optionIds: readonly string[]; qty: number; note: string },
): ChosenLine {
  const options = chosenOptions(item, optionIds);
  return { itemId: item.id, name: item.name, options, unitPrice: unitPriceOf(item, options), qty, note: note.trim() };
}

export function optionIdsOf({ options }: ChosenLine): string[] {
  return options.map(({ id }) => id);
}

/** Lines with one key differ only in quantity, and a cart holds them as one. */
export function lineKey(line: ChosenLine & { course?: number }): string {
  return JSON.stringify([line.itemId, optionIdsOf(line), line.unitPrice, line.note, line.course]);
}

/** Adds up the lines that share a key, and drops those of no quantity. */
export function mergeLines<Line extends ChosenLine>(lines: readonly Line[], maxQty: number): Line[] {
  const merged = new Map<string, Line>();
  for (const line of lines) {
    const key = lineKey(line);
    const same = merged.get(key);
    merged.set(key, same ? { ...same, qty: Math.min(same.qty + line.qty, maxQty) } : line);
  }
  return [...merged.values()].filter(({ qty }) => qty > 0);
}

export function totalOf(lines: readonly ChosenLine[]): Kurus {
  return sum(lines.map(({ unitPrice, qty }) => times(unitPrice, qty)));
}

export function unitsOf(lines: readonly { qty: number }[]): number {
  return lines.reduce((units, { qty }) => units + qty, 0);
}

/** A line's options and note, as one phrase. */
export function detailOf({ options, note }: { options: readonly { name: string }[]; note: string }): string {
  return [...options.map(({ name }) => name), note && `“${note}”`].filter(Boolean).join(', ');
}

/** How the server would refuse this line, given its item as the menu has it now; or null. */
export function lineRefusal(line: ChosenLine, item: SellableItem | undefined): Refusal | null {
  if (!item) return new Refusal('itemRemoved', `${line.name} artık menüde yok.`);
  try {
    priceLine(item, { optionIds: optionIdsOf(line), shownPrice: line.unitPrice }, 0);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** In a group of one choice, a new choice replaces the old. A required choice cannot be tapped away. */
export function toggleOption(chosen: readonly string[], group: OptionGroup, optionId: string): string[] {
  const single = group.max === 1;
  if (chosen.includes(optionId)) return chosen.filter((id) => id !== optionId || (single && group.min > 0));
  const kept = single ? chosen.filter((id) => !group.options.some((option) => option.id === id)) : chosen;
  return [...kept, optionId];
}
