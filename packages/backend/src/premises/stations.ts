import type { ManagedStation } from '@garson/contract';
import { PREMISES_LIMITS, Refusal } from '@garson/domain';
import { audit } from '../core/audit';
import type { BranchReading, Handlers, StaffWriting } from '../core/context';
import { found } from '../core/not-found';
import { listed } from '../menu/listed';
import { menuOf } from '../menu/menu';
import { nextSort } from '../menu/order';
import { assertAtMost, assertNameFree, listOf } from './names';
import { saveOrder } from './order';

async function loadStations(context: BranchReading): Promise<ManagedStation[]> {
  const { stations, items } = (await menuOf(context)).menu;
  const printers = await context.db
    .selectFrom('printerStations')
    .innerJoin('printers', 'printers.id', 'printerStations.printerId')
    .select(['stationId', 'name'])
    .where('branchId', '=', context.branch.id)
    .orderBy('printers.id')
    .execute();
  return stations.map((station) => ({
    ...station,
    itemCount: items.filter(({ stationId }) => stationId === station.id).length,
    printerNames: printers.filter(({ stationId }) => stationId === station.id).map(({ name }) => name),
  }));
}

function stationIn(stations: readonly ManagedStation[], stationId: string): ManagedStation {
  return found(
    stations.find(({ id }) => id === stationId),
    'İstasyon',
  );
}

function record(context: StaffWriting, detail: string): Promise<void> {
  return audit(context, { action: 'settingsChanged', detail });
}

const inUse = (message: string): Refusal => new Refusal('stationInUse', message);

async function assertNoOpenCards({ db, branch }: BranchReading, { id, name }: ManagedStation): Promise<void> {
  const cards = await db
    .selectFrom('tickets')
    .select('id')
    .where('branchId', '=', branch.id)
    .where('doneAt', 'is', null)
    .where('stationId', '=', id)
    .execute();
  if (cards.length > 0) throw inUse(`${name} ekranında ${cards.length} açık sipariş var. Önce bunları tamamlayın.`);
}

/** A guest's order was routed when it was placed, and goes to that station once it is approved. */
async function assertNoPendingOrders({ db, branch }: BranchReading, { id, name }: ManagedStation): Promise<void> {
  const orders = await db
    .selectFrom('orders')
    .select('requestedLines')
    .where('branchId', '=', branch.id)
    .where('decidedAt', 'is', null)
    .execute();
  if (orders.some(({ requestedLines }) => requestedLines?.some(({ stationId }) => stationId === id)))
    throw inUse(`${name} için onay bekleyen bir QR siparişi var. Önce onaylayın ya da reddedin.`);
}

function assertReachable({ name, hasScreen, printerNames }: ManagedStation): void {
  if (hasScreen || printerNames.length > 0) return;
  throw inUse(`${name} istasyonunun yazıcısı yok; ekranı da olmazsa siparişleri kimse görmez. Önce yazıcı bağlayın.`);
}

export const stationHandlers = {
  'stations.list': async (context) => ({ stations: await loadStations(context) }),

  async 'stations.create'(context, { name, hasScreen = true }) {
    const stations = await listed(context, 'stations');
    assertAtMost(PREMISES_LIMITS.stations, stations.length + 1, 'istasyon');
    assertNameFree('istasyon', name, stations);
    const stationId = context.newId();
    await context.db
      .insertInto('stations')
      .values({
        id: stationId,
        branchId: context.branch.id,
        name,
        hasScreen,
        sort: await nextSort(context, 'stations'),
      })
      .execute();
    await record(context, `İstasyon eklendi: ${name}`);
    return { stationId };
  },

  async 'stations.update'(context, { stationId, ...input }) {
    const stations = await loadStations(context);
    const station = stationIn(stations, stationId);
    const { name = station.name, hasScreen = station.hasScreen } = input;
    if (name !== station.name) {
      assertNameFree('istasyon', name, stations, stationId);
      await record(context, `İstasyonun adı değişti: ${station.name} → ${name}`);
    }
    if (hasScreen !== station.hasScreen) {
      if (!hasScreen) await assertNoOpenCards(context, station);
      if (station.itemCount > 0) assertReachable({ ...station, hasScreen });
      await record(context, `${name} istasyonunun ekranı ${hasScreen ? 'açıldı' : 'kapatıldı'}`);
    }
    await context.db.updateTable('stations').set({ name, hasScreen }).where('id', '=', stationId).execute();
    return {};
  },

  async 'stations.reorder'(context, { stationIds }) {
    await saveOrder(context.db, 'stations', await listed(context, 'stations'), stationIds, 'İstasyon');
    return {};
  },

  async 'stations.remove'(context, { stationId, toStationId }) {
    const { db, branch, now } = context;
    const stations = await loadStations(context);
    const station = stationIn(stations, stationId);
    const { name, itemCount, printerNames } = station;
    await assertNoOpenCards(context, station);
    await assertNoPendingOrders(context, station);
    if (printerNames.length > 0)
      throw inUse(`${name} fişlerini ${listOf(printerNames)} basıyor. Önce Yazıcılar sayfasından bu bağı kaldırın.`);

    if (itemCount > 0) {
      if (!toStationId || toStationId === stationId)
        throw inUse(`${name} istasyonunda ${itemCount} ürün hazırlanıyor. Bunlar için başka bir istasyon seçin.`);
      assertReachable(stationIn(stations, toStationId));
      await db
        .updateTable('items')
        .set({ stationId: toStationId })
        .where('branchId', '=', branch.id)
        .where('stationId', '=', stationId)
        .execute();
    }
    await db.updateTable('stations').set({ archivedAt: now }).where('id', '=', stationId).execute();
    await record(context, `İstasyon kaldırıldı: ${name}`);
    return {};
  },
} satisfies Partial<Handlers>;
