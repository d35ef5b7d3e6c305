import type { Floor } from '@garson/contract';
import { type TableState, takeawayLabel, wholeMinutes } from '@garson/domain';
import {
  newTakeawaySpot,
  type Place,
  placeKey,
  placeOfOrder,
  type Spot,
  tableSpot,
  takeawaySpots,
} from '../../cart/place';
import type { StaffOrder } from '../../outbox/queueSlice';
import { floorText } from '../../text/floor';

/** What this device holds for a place and the kitchen does not. */
export type Unsent = keyof typeof floorText.unsent;

export interface SlipGroup {
  id: string;
  name: string;
  spots: Spot[];
}

export type UnsentByPlace = Map<string, { place: Place; unsent: Unsent }>;

/** The gravest for each place. An order on its first, quick try is no cause for a warning. */
export function unsentByPlace(floor: Floor, drafts: readonly Place[], orders: readonly StaffOrder[]): UnsentByPlace {
  const placesOf = (...states: StaffOrder['state'][]): Place[] =>
    orders.filter(({ state }) => states.includes(state)).map((order) => placeOfOrder(floor, order));
  const rising: [Unsent, readonly Place[]][] = [
    ['draft', drafts],
    ['queued', placesOf('waiting', 'blocked')],
    ['refused', placesOf('refused')],
  ];
  return new Map(rising.flatMap(([unsent, places]) => places.map((place) => [placeKey(place), { place, unsent }])));
}

/** A bill that is reopened while another party has its table has no table either, but is no takeaway. */
function isTakeaway(spot: Spot): boolean {
  return spot.label === takeawayLabel(nameOf(spot));
}

/** Those on the server, then those that only this device knows of yet. */
export function takeawaysOf(floor: Floor, unsent: UnsentByPlace): Spot[] {
  const known = takeawaySpots(floor);
  const local = [...unsent].flatMap(([key, { place }]) =>
    'takeawayName' in place && !known.some((spot) => placeKey(spot.place) === key)
      ? [newTakeawaySpot(place.takeawayName)]
      : [],
  );
  return [...known.filter(isTakeaway), ...local];
}

/** The areas, then the parties without a table. */
export function groupsOf(floor: Floor, unsent: UnsentByPlace): SlipGroup[] {
  return [
    ...floor.areas.map(({ id, name, tables }) => ({ id, name, spots: tables.map(tableSpot) })),
    { id: 'takeaway', name: floorText.takeaway.title, spots: takeawaysOf(floor, unsent) },
    { id: 'reopened', name: floorText.reopened, spots: takeawaySpots(floor).filter((spot) => !isTakeaway(spot)) },
  ].filter(({ spots }) => spots.length > 0);
}

/** Among takeaways, a customer's name is enough. */
export function nameOf({ place, label }: Spot): string {
  return 'takeawayName' in place ? place.takeawayName : label;
}

export function stateOf({ table, visit }: Spot): TableState {
  return table?.state ?? (visit ? 'occupied' : 'free');
}

export function stateWordOf(spot: Spot): string {
  if (spot.table) return floorText.states[spot.table.state];
  if (!spot.visit) return floorText.takeaway.fresh;
  if (spot.openBillIds.length === 0) return floorText.paid;
  return spot.visit.remaining > 0 ? floorText.takeaway.unpaid : floorText.takeaway.unclosed;
}

export function seatedFor({ visit }: Spot, now: number): string | undefined {
  return visit ? floorText.duration(wholeMinutes(now - visit.openedAt)) : undefined;
}
