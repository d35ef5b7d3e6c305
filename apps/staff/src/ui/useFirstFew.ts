import { useDeferredValue } from 'react';

/** A screenful of a list for the first frame, and all of it from then on. */
export function useFirstFew<Item>(items: readonly Item[], count: number): readonly Item[] {
  return useDeferredValue(false, items.length > count) ? items.slice(0, count) : items;
}
