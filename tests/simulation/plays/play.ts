import type { Bill, BillLine, CommandName, FloorTable, MenuItem, OrderLineInput } from '@garson/contract';
import type { Form } from '../devices/device';
import type { Screen } from '../devices/screen';
import type { Restaurant } from '../restaurant';
import { NoChoice, type Random } from '../world/random';

/** What a person has to go on. */
export interface Scene extends Restaurant {
  random: Random;
  screen: Screen;
  today: string;
  /** Text that nobody has typed before, by which the auditor finds the rows that a command made. */
  mark(): string;
}

/** How a person fills in one command. It throws `NoChoice` if the screen offers nothing to do it to. */
export interface Play<Name extends CommandName> {
  /** How often it is tried, against the other plays. */
  weight: number;
  fill(scene: Scene): Form<Name>;
}

export type Plays = { [Name in CommandName]?: Play<Name> };

export function only<Value>(value: Value, when: unknown): Value {
  if (!when) throw new NoChoice();
  return value;
}

export function tablesOf({ screen }: Scene): FloorTable[] {
  return screen.see('floor.list').areas.flatMap(({ tables }) => tables);
}

export function openBill({ screen }: Scene): Bill {
  const bill = screen.see('bills.get');
  return only(bill, bill.status === 'open');
}

export function someUnits({ random }: Scene, lines: readonly BillLine[]): { lineId: string; qty: number }[] {
  const unvoided = lines.filter(({ voidKind }) => !voidKind);
  return random
    .some(unvoided, 1, 3)
    .map(({ id, qty }) => ({ lineId: id, qty: random.pick([qty, random.int(1, qty)]) }));
}

export function someLines(
  { random, mark }: Scene,
  menu: readonly Pick<MenuItem, 'id' | 'price' | 'soldOut' | 'optionGroups'>[],
): OrderLineInput[] {
  const onSale = menu.filter(({ soldOut }) => !soldOut);
  return random.some(onSale, 1, 4).map((item) => {
    const options = item.optionGroups.flatMap(({ options, min, max }) => random.some(options, min, max));
    return {
      itemId: item.id,
      qty: random.pick([1, 1, 2, 3, 5]),
      optionIds: options.map(({ id }) => id),
      course: random.pick([1, 1, 1, 2, 3]),
      note: mark(),
      shownPrice: options.reduce<number>((price, { priceDelta }) => price + priceDelta, item.price),
    };
  });
}
