import type { GuestItem, GuestMenu } from '@garson/contract';
import { type ChosenLine, chooseLine, formatAmount, totalOf, unitsOf } from '@garson/domain';
import { ShoppingBasket } from 'lucide-react';
import { type ReactElement, useCallback, useState } from 'react';
import { Calls } from './calls/Calls';
import { CartSheet } from './cart/CartSheet';
import { findItem } from './cart/line-problem';
import { useProgress } from './data/live';
import { useCartState, useOnline, useTable } from './data/table';
import { ItemSheet } from './menu/ItemSheet';
import { Menu } from './menu/Menu';
import { LatestOrder } from './orders/LatestOrder';
import { OrdersSheet } from './orders/OrdersSheet';
import styles from './TablePage.module.css';
import { text } from './text/guest';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

type OpenSheet = { name: 'cart' | 'orders' } | { name: 'item'; itemId: string; line?: ChosenLine };

export function TablePage({ menu }: { menu: GuestMenu }): ReactElement {
  const { cart } = useTable();
  const { lines, unanswered } = useCartState();
  const online = useOnline();
  const progress = useProgress();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  // A sent cart empties when its order is known to have arrived, by the reply or without it.
  const [wasUnanswered, setWasUnanswered] = useState(unanswered);
  if (wasUnanswered !== unanswered) {
    setWasUnanswered(unanswered);
    if (wasUnanswered && lines.length === 0) setSheet({ name: 'orders' });
  }

  const close = (): void => setSheet(null);
  const openCart = (): void => setSheet({ name: 'cart' });
  // These two keep their identity as the cart fills, so that a tap redraws one row and not the menu.
  const openItem = useCallback(({ id }: GuestItem) => setSheet({ name: 'item', itemId: id }), []);
  const addOne = useCallback(
    (item: GuestItem) => {
      if (unanswered) setSheet({ name: 'cart' });
      else if (item.optionGroups.some(({ min }) => min > 0)) openItem(item);
      else cart.add(chooseLine(item, { optionIds: [], qty: 1, note: '' }));
    },
    [unanswered, cart, openItem],
  );

  const latest = progress?.orders[0];
  const item = sheet?.name === 'item' ? findItem(menu, sheet.itemId) : undefined;
  return (
    <>
      <title>{text.page.title(menu.businessName)}</title>
      <header className={styles.header}>
        <div className={styles.column}>
          <p className={styles.table}>
            {text.page.table} <strong>{menu.tableLabel}</strong>
          </p>
          <h1>{menu.businessName}</h1>
        </div>
      </header>
      <main className={styles.column}>
        <Calls open={progress?.openRequests ?? []} />
        <Menu menu={menu} onOpen={openItem} onAdd={addOne} />
        <p className={styles.legal}>{text.page.legal}</p>
      </main>
      <footer className={styles.bar}>
        <div className={styles.column}>
          {!online && <Notice tone="waiting">{text.page.offline}</Notice>}
          {!menu.qrOrdering && <Notice tone="waiting">{text.page.paused}</Notice>}
          {latest?.movedTo && <Notice tone="waiting">{text.page.movedTo(latest.movedTo)}</Notice>}
          {latest && <LatestOrder order={latest} onOpen={() => setSheet({ name: 'orders' })} />}
          {lines.length > 0 && (
            <div className={styles.cart}>
              <Button icon={ShoppingBasket} detail={formatAmount(totalOf(lines))} onClick={openCart}>
                {text.cart.open(unitsOf(lines))}
              </Button>
            </div>
          )}
        </div>
      </footer>

      {item && sheet?.name === 'item' && (
        <ItemSheet menu={menu} item={item} line={sheet.line} onClose={sheet.line ? openCart : close} />
      )}
      {sheet?.name === 'cart' && (
        <CartSheet
          menu={menu}
          onEdit={(line) => setSheet({ name: 'item', itemId: line.itemId, line })}
          onClose={close}
        />
      )}
      {sheet?.name === 'orders' && <OrdersSheet progress={progress} onPutBack={openCart} onClose={close} />}
    </>
  );
}
