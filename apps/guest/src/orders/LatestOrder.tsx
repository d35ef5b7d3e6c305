import type { GuestOrder } from '@garson/contract';
import { ChevronRight } from 'lucide-react';
import type { ReactElement } from 'react';
import { text } from '../text/guest';
import styles from './orders.module.css';

/** Keeps the newest order's stage in view while the guest reads the menu. */
export function LatestOrder({ order, onOpen }: { order: GuestOrder; onOpen: () => void }): ReactElement {
  return (
    <button type="button" className={styles.latest} onClick={onOpen}>
      {text.orders.title}{' '}
      <span role="status" className={styles.stage} data-stage={order.stage}>
        {text.orders.stages[order.stage]}
      </span>
      <ChevronRight size={20} />
    </button>
  );
}
