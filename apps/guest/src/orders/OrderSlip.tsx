import type { GuestOrder } from '@garson/contract';
import { detailOf, formatAmount, formatTime, type GuestStage } from '@garson/domain';
import type { ReactElement } from 'react';
import { text } from '../text/guest';
import { Button } from '../ui/Button';
import styles from './orders.module.css';

const STEPS: readonly GuestStage[] = ['pending', 'accepted', 'preparing', 'ready'];

interface Props {
  order: GuestOrder;
  utcOffsetMinutes: number;
  onPutBack: () => void;
}

export function OrderSlip({ order, utcOffsetMinutes, onPutBack }: Props): ReactElement {
  const { stage, reason } = order;
  const reached = STEPS.indexOf(stage);
  return (
    <article className={styles.slip} data-stage={stage}>
      <header>
        <div role="status">
          <h3>{text.orders.stages[stage]}</h3>
          {reason && <p>{reason}</p>}
        </div>
        <small>{text.orders.at(formatTime(order.createdAt, utcOffsetMinutes))}</small>
      </header>
      {reached >= 0 && (
        <div className={styles.steps} aria-hidden>
          {STEPS.map((step, index) => (
            <span key={step} data-reached={index <= reached} />
          ))}
        </div>
      )}
      <ul>
        {order.lines.map((line, index) => (
          <li key={index}>
            <strong>{line.qty}×</strong>
            <span>
              {line.name} <small>{detailOf(line)}</small>
            </span>
            {formatAmount(line.total)}
          </li>
        ))}
      </ul>
      <p className={styles.total}>
        {text.cart.total} <span>{formatAmount(order.total)}</span>
      </p>
      {stage === 'rejected' && (
        <Button kind="secondary" onClick={onPutBack}>
          {text.orders.putBack}
        </Button>
      )}
    </article>
  );
}
