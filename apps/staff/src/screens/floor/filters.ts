import { foldText, searchFor } from '@garson/domain';
import { partyToServe, placeKey, type Spot } from '../../cart/place';
import { floorText } from '../../text/floor';
import type { SlipGroup, UnsentByPlace } from './slips';

/** About what a phone shows in two screens. A larger floor gets a search and filters by state. */
const LARGE_FLOOR = 24;

export interface Filter {
  id: string;
  name: string;
  keeps: (spot: Spot, group: SlipGroup) => boolean;
  /** What to say when it keeps nothing. */
  none?: { title: string; detail?: string };
}

export const ALL: Filter = { id: 'all', name: floorText.all, keeps: () => true };

export function isLarge(areas: readonly { tables: readonly unknown[] }[]): boolean {
  return areas.flatMap(({ tables }) => tables).length > LARGE_FLOOR;
}

export const BY_STATE: readonly Filter[] = [
  {
    id: 'occupied',
    name: floorText.states.occupied,
    keeps: ({ visit }) => visit !== null,
    none: { title: floorText.noneOccupied },
  },
  {
    id: 'ready',
    name: floorText.readyFilter,
    keeps: (spot) => (partyToServe(spot)?.readyCount ?? 0) > 0,
    none: { title: floorText.noneReady },
  },
];

export function byWaiter(userId: string, unsent: UnsentByPlace): Filter {
  return {
    id: 'mine',
    name: floorText.mine,
    keeps: (spot) => partyToServe(spot)?.waiter?.id === userId || unsent.has(placeKey(spot.place)),
    none: { title: floorText.noneMine, detail: floorText.noneMineDetail },
  };
}

export function byGroup({ id, name }: SlipGroup): Filter {
  return { id, name, keeps: (_, group) => group.id === id };
}

export function byName(search: string): Filter {
  const matches = searchFor(search);
  return {
    id: 'search',
    name: search,
    keeps: ({ label }) => matches(foldText(label)),
    none: { title: floorText.noMatch },
  };
}

export function filtered(groups: readonly SlipGroup[], { keeps }: Filter): SlipGroup[] {
  return groups
    .map((group) => ({ ...group, spots: group.spots.filter((spot) => keeps(spot, group)) }))
    .filter(({ spots }) => spots.length > 0);
}
