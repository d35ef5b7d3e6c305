import type { Floor, FloorTable, FloorVisit, Input } from '@garson/contract';
import { takeawayLabel } from '@garson/domain';

/** Where an order goes. A takeaway has no `visitId` until its first order has arrived. */
export type Place = { tableId: string } | { takeawayName: string; visitId?: string | undefined };

/** A place as the floor shows it now. */
export interface Spot {
  place: Place;
  label: string;
  table: FloorTable | null;
  visit: FloorVisit | null;
  openBillIds: string[];
}

type Address = Pick<Input<'orders.create'>, 'tableId' | 'visitId' | 'seenTurn' | 'takeawayName' | 'branchId'>;

export function tableSpot(table: FloorTable): Spot {
  return {
    place: { tableId: table.id },
    label: table.label,
    table,
    visit: table.visit,
    openBillIds: table.openBillIds,
  };
}

/** The party that the kitchen is cooking for, which may have paid already. */
export function partyToServe({ visit, table }: Spot): FloorVisit | null {
  return visit ?? table?.paidVisit ?? null;
}

export function takeawaySpots(floor: Floor): Spot[] {
  return floor.takeaways.map(({ name: label, visit, openBillIds }) => {
    const place = { takeawayName: label.replace(takeawayLabel(''), ''), visitId: visit.id };
    return { place, label, table: null, visit, openBillIds };
  });
}

/** Several takeaways can share a name. */
export function takeawaysAt(floor: Floor, place: Place): Spot[] {
  return takeawaySpots(floor).filter((spot) => placeKey(spot.place) === placeKey(place));
}

/** A takeaway that the server does not know of. */
export function newTakeawaySpot(takeawayName: string): Spot {
  return { place: { takeawayName }, label: takeawayLabel(takeawayName), table: null, visit: null, openBillIds: [] };
}

export function spotsOf(floor: Floor): Spot[] {
  return [...floor.areas.flatMap((area) => area.tables.map(tableSpot)), ...takeawaySpots(floor)];
}

/** Null for a table that was removed. A takeaway that has left is an empty place again. */
export function findSpot(floor: Floor, place: Place): Spot | null {
  if ('tableId' in place) {
    const table = floor.areas.flatMap((area) => area.tables).find(({ id }) => id === place.tableId);
    return table ? tableSpot(table) : null;
  }
  const named = takeawaysAt(floor, place);
  return (
    named.find(({ visit }) => visit?.id === place.visitId) ??
    named.find(({ openBillIds }) => openBillIds.length > 0) ??
    named[0] ??
    newTakeawaySpot(place.takeawayName)
  );
}

/** An order for a takeaway that has paid opens another under the same name, and shows there. */
export function placeAfterOrder({ place, openBillIds }: Spot): Place {
  return 'visitId' in place && openBillIds.length === 0 ? { takeawayName: place.takeawayName } : place;
}

/** Names the party that the waiter sees, so that a late order can never land on the next one's bill. */
export function addressOf({ place, table, visit, openBillIds }: Spot, branchId: string): Address {
  if ('tableId' in place) return visit ? { ...place, visitId: visit.id } : { ...place, seenTurn: table?.turn };
  return visit && openBillIds.length > 0 ? { visitId: visit.id } : { takeawayName: place.takeawayName, branchId };
}

export function spotOfParty(floor: Floor, visitId: string): Spot | undefined {
  return spotsOf(floor).find(({ visit }) => visit?.id === visitId);
}

/** Where a queued order shows: with its party while that is seated, and otherwise where it was taken. */
export function placeOfOrder(floor: Floor, { payload, cart }: { payload: Address; cart: { place: Place } }): Place {
  const party = payload.visitId && spotOfParty(floor, payload.visitId);
  return party ? party.place : cart.place;
}

export function placeKey(place: Place): string {
  return 'tableId' in place ? place.tableId : `takeaway:${place.takeawayName}`;
}
