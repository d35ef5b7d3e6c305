import type { Menu } from '@garson/contract';
import { useCallback } from 'react';
import { repeatLines } from '../../cart/againstMenu';
import { addLines, type CartLine } from '../../cart/cart';
import type { CartHandle } from '../../cart/useCart';
import { tableText } from '../../text/table';
import { useToast } from '../../ui';

export type Repeat = (earlier: readonly CartLine[]) => void;

/** Puts earlier lines into the cart again, and names any that cannot be had. */
export function useRepeat(handle: CartHandle, menu: Menu | undefined): Repeat {
  const toast = useToast();
  return useCallback(
    (earlier) => {
      if (!menu) return;
      const { lines, missing } = repeatLines(earlier, menu);
      handle.change((cart) => addLines(cart, lines));
      if (missing.length > 0) toast({ message: tableText.order.notRepeated(missing), tone: 'danger' });
    },
    [handle, menu, toast],
  );
}
