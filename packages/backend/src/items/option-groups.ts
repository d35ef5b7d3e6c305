import type { MenuItem, OptionGroupInput } from '@garson/contract';
import { foldText, type GroupDraft, type Kurus, optionsProblem, Refusal } from '@garson/domain';
import type { BranchWriting } from '../core/context';
import { anyOf } from '../db/any-of';
import { insertRows } from '../db/insert-rows';
import type { Row } from '../db/schema';

export function assertOrderable(name: string, price: Kurus, groups: readonly GroupDraft[]): void {
  const problem = optionsProblem(price, groups);
  if (problem) throw new Refusal('invalidInput', `${name}: ${problem}`);
}

/** For each wanted entry, the stored one that it continues: the one with its id, or else with its name. */
function forerunners<Stored extends { id: string; name: string }>(
  wanted: readonly { id?: string | undefined; name: string }[],
  stored: readonly Stored[],
): (Stored | undefined)[] {
  const free = new Set(stored);
  function claim(matches: (entry: Stored) => boolean): Stored | undefined {
    const match = [...free].find(matches);
    if (match) free.delete(match);
    return match;
  }
  const byId = wanted.map(({ id }) => claim((entry) => entry.id === id));
  return wanted.map(({ name }, index) => byId[index] ?? claim((entry) => foldText(entry.name) === foldText(name)));
}

export interface Regrouping {
  item: Pick<MenuItem, 'id' | 'optionGroups'>;
  groups: readonly OptionGroupInput[];
}

/** Replaces items' groups. An option that stays keeps its id, so that carts and queued orders still go through. */
export async function saveOptionGroups(
  { db, branch, newId }: BranchWriting,
  regroupings: readonly Regrouping[],
): Promise<void> {
  const branchId = branch.id;
  const groupRows: Row<'optionGroups'>[] = [];
  const optionRows: Row<'options'>[] = [];
  for (const { item, groups } of regroupings) {
    const earlierGroups = forerunners(groups, item.optionGroups);
    for (const [sort, { name, min, max, options }] of groups.entries()) {
      const earlier = earlierGroups[sort];
      const earlierOptions = forerunners(options, earlier?.options ?? []);
      const groupId = earlier?.id ?? newId();
      groupRows.push({ id: groupId, branchId, itemId: item.id, name, min, max, sort });
      for (const [position, option] of options.entries()) {
        const id = earlierOptions[position]?.id ?? newId();
        optionRows.push({ id, branchId, groupId, name: option.name, priceDelta: option.priceDelta, sort: position });
      }
    }
  }

  const oldGroups = anyOf(regroupings.flatMap(({ item }) => item.optionGroups.map(({ id }) => id)));
  await db.deleteFrom('options').where('groupId', 'in', oldGroups).execute();
  await db.deleteFrom('optionGroups').where('id', 'in', oldGroups).execute();
  await insertRows(db, 'optionGroups', groupRows);
  await insertRows(db, 'options', optionRows);
}
