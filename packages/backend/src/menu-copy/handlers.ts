import type { Menu, ParsedInput, Result } from '@garson/contract';
import { Refusal } from '@garson/domain';
import { audit } from '../core/audit';
import { readBranch } from '../core/branch-scope';
import type { BranchReading, Handlers, Staff } from '../core/context';
import { itemInserts, itemUpdates, writeItems } from '../items/bulk-items';
import { saveOptionGroups } from '../items/option-groups';
import { insertMissing, type Matched, matchNames } from '../menu/listed';
import { loadMenu, menuOf } from '../menu/menu';
import { nextSort } from '../menu/order';
import { releasePhotos } from '../photos/photos';
import { type CopyPlan, copiedColumns, planCopy } from './plan';

interface Source {
  name: string;
  menu: Menu;
}

interface Copy extends CopyPlan {
  categories: Matched;
  stations: Matched;
  /** The names of the source's categories and stations, by id. */
  names: ReadonlyMap<string | null, string>;
  summary: Result<'menu.copy'>;
}

/** The caller must work in the source's branch too. */
async function readSource({ db, business, branch, user, session }: BranchReading & Staff, id: string): Promise<Source> {
  if (id === branch.id) throw new Refusal('invalidInput', 'Menü kendi üzerine kopyalanamaz. Başka bir şube seçin.');
  const caller = { business, branchIds: user.branchIds, identity: { user, session } };
  const from = await readBranch(db, caller, { branchId: id, name: 'Şube' });
  return { name: from.name, menu: (await loadMenu({ db, branch: from })).menu };
}

async function decide(
  context: BranchReading,
  { menu }: Source,
  { overwrite = false }: Pick<ParsedInput<'menu.copy'>, 'overwrite'>,
  newId: () => string,
): Promise<Copy> {
  const { added, changed } = planCopy(menu, (await menuOf(context)).menu, overwrite);
  const usedStations = new Set(added.map(({ stationId }) => stationId));
  const categoryNames = menu.categories.map(({ name }) => name);
  const stationNames = menu.stations.filter(({ id }) => usedStations.has(id)).map(({ name }) => name);
  const categories = await matchNames(context, 'categories', categoryNames, newId);
  const stations = await matchNames(context, 'stations', stationNames, newId);
  return {
    added,
    changed,
    categories,
    stations,
    names: new Map([...menu.categories, ...menu.stations].map(({ id, name }) => [id, name])),
    summary: {
      addedCount: added.length,
      changedCount: changed.length,
      keptCount: menu.items.length - added.length - changed.length,
      newCategories: categories.missing.map(({ name }) => name),
      newStations: stations.missing.map(({ name }) => name),
    },
  };
}

export const menuCopyHandlers: Handlers<'menu.previewCopy' | 'menu.copy'> = {
  async 'menu.previewCopy'(context, input) {
    const source = await readSource(context, input.fromBranchId);
    return (await decide(context, source, input, () => '')).summary;
  },

  'menu.copy': {
    async prepare(outside, input) {
      // The lock does not cover the source, so it is read from a snapshot of its own.
      const source = await outside.core.database.read((db) => readSource({ ...outside, db }, input.fromBranchId));

      return async (context) => {
        const { db, branch, newId } = context;
        const { added, changed, categories, stations, names, summary } = await decide(context, source, input, newId);
        const firstSort = await nextSort(context, 'items');
        const copies = added.map((from, index) => ({
          from,
          to: { id: newId(), optionGroups: [] },
          place: {
            name: from.name,
            categoryId: categories.ids.get(names.get(from.categoryId)),
            stationId: stations.ids.get(names.get(from.stationId)),
            sort: firstSort + index,
          },
        }));

        await insertMissing(db, categories, stations);
        const inserts = copies.map(({ from, to, place }) => ({ id: to.id, ...copiedColumns(from), ...place }));
        const updates = changed.map(({ from, to }) => ({ id: to.id, ...copiedColumns(from) }));
        await writeItems(db, [...itemInserts(db, branch.id, inserts), ...itemUpdates(db, branch.id, updates)]);
        await saveOptionGroups(
          context,
          [...copies, ...changed].map(({ from, to }) => ({ item: to, groups: from.optionGroups })),
        );
        await releasePhotos(
          db,
          changed.map(({ to }) => to.photoId),
        );
        const detail = `${source.name} şubesinden kopyalandı: ${added.length} yeni, ${changed.length} değişen ürün`;
        await audit(context, { action: 'menuChanged', detail });
        return summary;
      };
    },
  },
};
