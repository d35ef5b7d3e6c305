import type { MenuItem } from '@garson/contract';
import {
  type ChosenLine,
  chooseLine,
  coursesHeldByDefault,
  LIMITS,
  lineKey,
  mergeLines,
  optionIdsOf,
} from '@garson/domain';
import type { Place } from './place';

/** What a waiter chooses about an item. */
export interface Choices {
  optionIds: string[];
  qty: number;
  note: string;
  course: number;
}

export interface CartLine extends ChosenLine {
  course: number;
}

export interface Cart {
  /** The order's, from the first item on: however often the cart is sent, it makes one order. */
  clientId: string;
  place: Place;
  /** The party that was seated there when the first item went in. */
  visitId?: string | undefined;
  lines: CartLine[];
  /** The waiter's word on holding a course, where it overrides the branch's setting. */
  holds: Record<number, boolean>;
  /** For a party that has not ordered yet. */
  guestCount?: number | undefined;
}

export function usualChoices({ course }: MenuItem): Choices {
  return { optionIds: [], qty: 1, note: '', course: course ?? 1 };
}

export function emptyCart(clientId: string, place: Place): Cart {
  return { clientId, place, lines: [], holds: {} };
}

export function lineOf(item: MenuItem, choices: Choices): CartLine {
  return { ...chooseLine(item, choices), course: choices.course };
}

export function choicesOf(line: CartLine): Choices {
  return { optionIds: optionIdsOf(line), qty: line.qty, note: line.note, course: line.course };
}

function withLines(cart: Cart, lines: readonly CartLine[]): Cart {
  return { ...cart, lines: mergeLines(lines, LIMITS.qty) };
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
