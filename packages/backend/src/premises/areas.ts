import { PREMISES_LIMITS } from '@garson/domain';
import type { Handlers } from '../core/context';
import { findListed, listed } from '../menu/listed';
import { nextSort } from '../menu/order';
import { assertAtMost, assertNameFree } from './names';
import { saveOrder } from './order';
import { addTables, loadTables, recordLayout, removeTables } from './tables';

export const areaHandlers = {
  async 'areas.create'(context, { name, labels = [] }) {
    const areas = await listed(context, 'areas');
    assertAtMost(PREMISES_LIMITS.areas, areas.length + 1, 'bölge');
    assertNameFree('bölge', name, areas);
    const areaId = context.newId();
    await context.db
      .insertInto('areas')
      .values({ id: areaId, branchId: context.branch.id, name, sort: await nextSort(context, 'areas') })
      .execute();
    const tableIds = await addTables(context, areaId, labels);
    await recordLayout(context, `Bölge eklendi: ${name} (${labels.length} masa)`);
    return { areaId, tableIds };
  },

  async 'areas.update'(context, { areaId, name }) {
    const area = await findListed(context, 'areas', areaId);
    if (name === area.name) return {};
    assertNameFree('bölge', name, await listed(context, 'areas'), areaId);
    await context.db.updateTable('areas').set({ name }).where('id', '=', areaId).execute();
    await recordLayout(context, `Bölgenin adı değişti: ${area.name} → ${name}`);
    return {};
  },

  async 'areas.reorder'(context, { areaIds }) {
    await saveOrder(context.db, 'areas', await listed(context, 'areas'), areaIds, 'Bölge');
    return {};
  },

  async 'areas.remove'(context, { areaId }) {
    const area = await findListed(context, 'areas', areaId);
    const tables = await loadTables(context, areaId);
    await removeTables(context, tables);
    await context.db.updateTable('areas').set({ archivedAt: context.now }).where('id', '=', areaId).execute();
    await recordLayout(context, `Bölge kaldırıldı: ${area.name} (${tables.length} masa)`);
    return {};
  },
} satisfies Partial<Handlers>;
