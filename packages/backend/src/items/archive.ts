import type { MenuItem } from '@garson/contract';
import type { BranchWriting } from '../core/context';
import { anyOf } from '../db/any-of';
import { releasePhotos } from '../photos/photos';
import { saveOptionGroups } from './option-groups';

/** Sold lines refer to an item's row, so it stays. They have their own copy of its options, so those go. */
export async function archiveItems(context: BranchWriting, items: readonly MenuItem[]): Promise<void> {
  const { db, now } = context;
  await db
    .updateTable('items')
    .set({ archivedAt: now, photoId: null })
    .where('id', 'in', anyOf(items.map(({ id }) => id)))
    .execute();
  await saveOptionGroups(
    context,
    items.map((item) => ({ item, groups: [] })),
  );
  await releasePhotos(
    db,
    items.map(({ photoId }) => photoId),
  );
}
