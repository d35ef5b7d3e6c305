import type { GuestItem, GuestMenu } from '@garson/contract';
import { waiterOnlyRefusal } from '@garson/domain';
import { text } from '../text/guest';

/** Why an item that is on the menu cannot go into the cart, in a word; or null. */
export function whyUnavailable(item: GuestItem, menu: GuestMenu): string | null {
  if (item.soldOut) return text.menu.soldOut;
  return waiterOnlyRefusal(item, menu) && text.menu.waiterOnly;
}
