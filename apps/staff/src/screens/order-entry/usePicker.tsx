import type { Menu, MenuItem } from '@garson/contract';
import { type ReactElement, useMemo, useState } from 'react';
import { addLines, type CartLine, choicesOf, lineOf, usualChoices } from '../../cart/cart';
import type { CartHandle } from '../../cart/useCart';
import { orderText } from '../../text/order';
import { useToast } from '../../ui';
import { type ItemDraft, ItemSheet } from './ItemSheet';

export interface Picker {
  handle: CartHandle;
  /** Into the cart at once, unless the item has a required option. */
  pick: (item: MenuItem) => void;
  inspect: (item: MenuItem) => void;
  edit: (line: CartLine) => void;
}

/** The ways into a cart. They keep their identity as it fills, so that a tap redraws one tile and not the menu. */
export function usePicker(handle: CartHandle, menu: Menu | undefined): [Picker, ReactElement | null] {
  const toast = useToast();
  const [draft, setDraft] = useState<ItemDraft | null>(null);

  const picker = useMemo((): Picker => {
    const inspect = (item: MenuItem): void => setDraft({ item, choices: usualChoices(item) });
    return {
      handle,
      inspect,
      pick: (item) => {
        if (item.optionGroups.some(({ min }) => min > 0)) inspect(item);
        else handle.change((cart) => addLines(cart, [lineOf(item, usualChoices(item))]));
      },
      edit: (line) => {
        const item = menu?.items.find(({ id }) => id === line.itemId);
        if (item) setDraft({ item, choices: choicesOf(line), replaces: line });
        else toast({ message: orderText.cart.offMenu(line.name), tone: 'danger' });
      },
    };
  }, [handle, menu, toast]);

  const close = (unsaved?: ItemDraft): void => {
    setDraft(null);
    if (unsaved) toast({ message: orderText.sheet.dropped, onUndo: () => setDraft(unsaved) });
  };
  return [picker, draft && <ItemSheet handle={handle} draft={draft} onClose={close} />];
}
