import type { GuestMenu } from '@garson/contract';
import { type ChosenLine, formatAmount, lineKey, Refusal, totalOf } from '@garson/domain';
import { ShoppingBasket } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCartState, useTable } from '../data/table';
import { text } from '../text/guest';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CartRow } from './CartRow';
import styles from './cart.module.css';
import { lineProblem } from './line-problem';

interface Props {
  menu: GuestMenu;
  onEdit: (line: ChosenLine) => void;
  onClose: () => void;
}

function obstacleTo(lines: readonly ChosenLine[], menu: GuestMenu): string | null {
  if (!menu.qrOrdering) return text.page.paused;
  return lines.some((line) => lineProblem(line, menu)) ? text.cart.mendFirst : null;
}

export function CartSheet({ menu, onEdit, onClose }: Props): ReactElement {
  const { cart } = useTable();
  const { lines, unanswered } = useCartState();
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; lines: string }>();

  if (lines.length === 0) {
    return (
      <Sheet title={text.cart.title} onClose={onClose}>
        <Empty icon={ShoppingBasket} title={text.cart.empty} detail={text.cart.emptyDetail} />
      </Sheet>
    );
  }

  const send = (): void => {
    setSending(true);
    setFailure(undefined);
    cart
      .send()
      .catch((error: unknown) => setFailure({ error, lines: JSON.stringify(lines) }))
      .finally(() => setSending(false));
  };

  // An unanswered order may have arrived before the menu changed, so nothing stands in the way of asking again.
  const obstacle = unanswered ? null : obstacleTo(lines, menu);
  const error = failure?.lines === JSON.stringify(lines) && failure.error;
  const refusal = error instanceof Refusal ? error.message : null;
  const message = unanswered ? !sending && (refusal ?? text.cart.unanswered) : (obstacle ?? refusal);
  const label = unanswered ? text.cart.sendAgain : text.cart.send;
  const total = formatAmount(totalOf(lines));

  return (
    <Sheet
      title={text.cart.title}
      onClose={onClose}
      notice={message && <Notice tone="danger">{message}</Notice>}
      actions={
        <Button detail={total} disabled={sending || obstacle !== null} onClick={send}>
          {sending ? text.cart.sending : label}
        </Button>
      }
    >
      <fieldset disabled={unanswered} className={styles.lines}>
        <ul>
          {lines.map((line) => (
            <CartRow key={lineKey(line)} menu={menu} line={line} onEdit={() => onEdit(line)} />
          ))}
        </ul>
      </fieldset>
      <p className={styles.total}>
        {text.cart.total} <span>{total}</span>
      </p>
      <p className={styles.terms}>{text.cart.terms}</p>
    </Sheet>
  );
}
