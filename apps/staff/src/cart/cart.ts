import type { MenuItem } from '@garson/contract';
import {
  chosenOptions,
  coursesHeldByDefault,
  type Kurus,
  LIMITS,
  type Option,
  sum,
  times,
  unitPriceOf,
} from '@garson/domain';
import type { Place } from './place';

/** What a waiter chooses about an item. */
export interface Choices {
  optionIds: string[];
  qty: number;
  note: string;
  course: number;
}

/** It keeps the name and price that the waiter saw, so that a later change to the menu is noticed. */
export interface CartLine {
  itemId: string;
  name: string;
  options: Option[];
  unitPrice: Kurus;
  qty: number;
  note: string;
  course: number;
}

export interface Cart {
  /** The order's, from the first item on: however often the cart is sent, it makes one order. */
  clientId: string;
  place: Place;
  lines: CartLine[];
  /** The waiter's word on holding a course, where it overrides the branch's setting. */
  holds: Record<number, boolean>;
  /** For a party that has not ordered yet. */
  guestCount?: number | undefined;
}

export const PLAIN: Choices = { optionIds: [], qty: 1, note: '', course: 1 };

export function emptyCart(clientId: string, place: Place): Cart {
  return { clientId, place, lines: [], holds: {} };
}

export function lineOf(item: MenuItem, { optionIds, qty, note, course }: Choices): CartLine {
  const options = chosenOptions(item, optionIds);
  const unitPrice = unitPriceOf(item, options);
  return { itemId: item.id, name: item.name, options, unitPrice, qty, note: note.trim(), course };
}

export function choicesOf({ options, qty, note, course }: CartLine): Choices {
  return { optionIds: options.map(({ id }) => id), qty, note, course };
}

/** Lines with one key differ only in quantity, and a cart holds them as one. */
export function lineKey(line: CartLine): string {
  return JSON.stringify([line.itemId, line.options.map(({ id }) => id), line.unitPrice, line.note, line.course]);
}

function withLines(cart: Cart, lines: readonly CartLine[]): Cart {
  const merged = new Map<string, CartLine>();
  for (const line of lines) {
    const key = lineKey(line);
    const same = merged.get(key);
    merged.set(key, same ? { ...same, qty: Math.min(same.qty + line.qty, LIMITS.qty) } : line);
  }
  return { ...cart, lines: [...merged.values()].filter(({ qty }) => qty > 0) };
}

export function addLines(cart: Cart, lines: readonly CartLine[]): Cart {
  return withLines(cart, [...cart.lines, ...lines]);
}

/** A quantity of 0 removes the line. */
export function replaceLine(cart: Cart, old: CartLine, next: CartLine): Cart {
  return withLines(
    cart,
    cart.lines.map((line) => (lineKey(line) === lineKey(old) ? next : line)),
  );
}

export function holdCourse(cart: Cart, course: number, held: boolean): Cart {
  return { ...cart, holds: { ...cart.holds, [course]: held } };
}

export function coursesOf(lines: readonly { course: number }[]): number[] {
  return [...new Set(lines.map(({ course }) => course))].sort((a, b) => a - b);
}

export function heldCourses(
  { lines, holds }: { lines: readonly { course: number }[]; holds: Cart['holds'] },
  holdLaterCourses: boolean,
): number[] {
  const courses = coursesOf(lines);
  const byDefault = coursesHeldByDefault(courses, holdLaterCourses);
  return courses.filter((course) => holds[course] ?? byDefault.includes(course));
}

export function totalOf(lines: readonly CartLine[]): Kurus {
  return sum(lines.map(({ unitPrice, qty }) => times(unitPrice, qty)));
}

export function unitsOf(lines: readonly { qty: number }[]): number {
  return lines.reduce((units, { qty }) => units + qty, 0);
}

/** A line's options and note, as one phrase. */
export function detailOf({ options, note }: Pick<CartLine, 'options' | 'note'>): string {
  return [...options.map(({ name }) => name), note && `“${note}”`].filter(Boolean).join(', ');
}
