import type { GuestMenu } from '@garson/contract';
import { type ChosenLine, chooseLine, detailOf, formatAmount, optionIdsOf, totalOf } from '@garson/domain';
import { Pencil } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTable } from '../data/table';
import { text } from '../text/guest';
import { Button } from '../ui/Button';
import { Stepper } from '../ui/Stepper';
import styles from './cart.module.css';
import { findItem, lineProblem } from './line-problem';

interface Props {
  menu: GuestMenu;
  line: ChosenLine;
  onEdit: () => void;
}

/** A line of the cart. One that the menu has left behind says how, and offers the way to mend it. */
export function CartRow({ menu, line, onEdit }: Props): ReactElement {
  const { cart } = useTable();
  const item = findItem(menu, line.itemId);
  const problem = lineProblem(line, menu);
  const setQty = (qty: number): void => cart.replace(line, { ...line, qty });

  return (
    <li className={styles.line}>
      <button type="button" className={styles.words} disabled={!item} onClick={onEdit}>
        <strong>{line.name}</strong> <small>{detailOf(line)}</small> {formatAmount(totalOf([line]))}{' '}
        {!problem && (
          <span className={styles.edit}>
            <Pencil size={14} />
            {detailOf(line) ? text.cart.edit : text.cart.addNote}
          </span>
        )}
      </button>
      <Stepper label={line.name} value={line.qty} min={0} onChange={setQty} />
      {problem && (
        <div className={styles.problem}>
          <p role="alert">{problem.message}</p>
          {item && problem.code === 'priceChanged' && (
            <Button
              kind="secondary"
              onClick={() => cart.replace(line, chooseLine(item, { ...line, optionIds: optionIdsOf(line) }))}
            >
              {text.cart.acceptPrice}
            </Button>
          )}
          {problem.code === 'invalidOptions' && (
            <Button kind="secondary" onClick={onEdit}>
              {text.cart.chooseAgain}
            </Button>
          )}
          <Button kind="secondary" onClick={() => setQty(0)}>
            {text.cart.remove}
          </Button>
        </div>
      )}
    </li>
  );
}
