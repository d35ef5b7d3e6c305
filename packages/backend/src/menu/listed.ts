import { foldText, PREMISES_LIMITS } from '@garson/domain';
import type { BranchReading } from '../core/context';
import { found } from '../core/not-found';
import { insertRows } from '../db/insert-rows';
import type { Db } from '../db/schema';
import { assertAtMost } from '../premises/names';

type Branch = Pick<BranchReading, 'db' | 'branch'>;
type List = 'categories' | 'stations' | 'areas';

const NAMES = { categories: 'Kategori', stations: 'İstasyon', areas: 'Bölge' };

/** A branch's categories, stations or areas, in their order on screen. */
export function listed({ db, branch }: Branch, list: List): Promise<{ id: string; name: string; sort: number }[]> {
  return db
    .selectFrom(list)
    .select(['id', 'name', 'sort'])
    .where('branchId', '=', branch.id)
    .where('archivedAt', 'is', null)
    .orderBy('sort')
    .orderBy('id')
    .execute();
}

/** Refuses an entry that was removed, or is another branch's. */
export async function findListed(context: Branch, list: List, id: string): Promise<{ id: string; name: string }> {
  const entries = await listed(context, list);
  return found(
    entries.find((entry) => entry.id === id),
    NAMES[list],
  );
}

export interface Matched {
  ids: Map<string | null | undefined, string>;
  /** What the branch lacks, for the end of its list. */
  missing: { id: string; branchId: string; name: string; sort: number }[];
}

/** Finds categories or stations by name, ignoring case and accents, and makes ids for those that are not there. */
export async function matchNames(
  context: Branch,
  list: List,
  wanted: readonly (string | null | undefined)[],
  newId: () => string,
): Promise<Matched> {
  const entries = await listed(context, list);
  const firstSort = (entries.at(-1)?.sort ?? -1) + 1;
  const known = new Map(entries.reverse().map(({ id, name }) => [foldText(name), id]));
  const { ids, missing }: Matched = { ids: new Map(), missing: [] };
  for (const name of new Set(wanted)) {
    if (!name) continue;
    const key = foldText(name);
    const id = known.get(key) ?? newId();
    if (!known.has(key)) missing.push({ id, branchId: context.branch.id, name, sort: firstSort + missing.length });
    known.set(key, id);
    ids.set(name, id);
  }
  if (list === 'stations' && missing.length > 0) assertAtMost(PREMISES_LIMITS.stations, known.size, 'istasyon');
  return { ids, missing };
}

/** A new station gets a screen, so that its orders wait in sight until somebody decides otherwise. */
export async function insertMissing(db: Db, categories: Matched, stations: Matched): Promise<void> {
  await insertRows(db, 'categories', categories.missing);
  await insertRows(
    db,
    'stations',
    stations.missing.map((station) => ({ ...station, hasScreen: true })),
  );
}
