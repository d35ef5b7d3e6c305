import type { GuestItem, GuestMenu } from '@garson/contract';
import { type ChosenLine, choiceProblem, chooseLine, formatAmount, LIMITS, optionIdsOf, totalOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { lineProblem } from '../cart/line-problem';
import { useCartState, useTable } from '../data/table';
import { text } from '../text/guest';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { whyUnavailable } from './availability';
import { Facts } from './Facts';
import styles from './item.module.css';
import { OptionChoices } from './OptionChoices';

interface Props {
  menu: GuestMenu;
  item: GuestItem;
  /** The cart's line, when one is being edited. */
  line: ChosenLine | undefined;
  onClose: () => void;
}

export function ItemSheet({ menu, item, line, onClose }: Props): ReactElement {
  const { cart } = useTable();
  const { unanswered } = useCartState();
  const [optionIds, setOptionIds] = useState(line ? optionIdsOf(line) : []);
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [note, setNote] = useState(line?.note ?? '');
  const [tried, setTried] = useState(false);

  const chosen = chooseLine(item, { optionIds, qty, note });
  const problem = lineProblem(chosen, menu);
  const obstacle =
    whyUnavailable(item, menu) ?? (menu.qrOrdering ? unanswered && text.item.cartUnanswered : text.page.paused);

  const save = (): void => {
    setTried(true);
    const unmet = item.optionGroups.find((group) => choiceProblem(group, optionIds));
    if (unmet) document.getElementById(unmet.id)?.scrollIntoView();
    if (problem) return;
    if (line) cart.replace(line, chosen);
    else cart.add(chosen);
    onClose();
  };

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      notice={
        obstacle ? (
          <Notice tone="waiting">{obstacle}</Notice>
        ) : (
          tried && problem && <Notice tone="danger">{problem.message}</Notice>
        )
      }
      actions={
        !obstacle && (
          <>
            <Stepper label={text.item.qty} value={qty} min={1} onChange={setQty} />
            <Button detail={formatAmount(totalOf([chosen]))} onClick={save}>
              {line ? text.item.save : text.item.add}
            </Button>
          </>
        )
      }
    >
      {item.photoId && <img className={styles.photo} src={`/photos/${item.photoId}`} alt="" />}
      <div className={styles.about}>
        <strong>{formatAmount(item.price)}</strong>
        {item.description && <p>{item.description}</p>}
      </div>
      {item.optionGroups.map((group) => (
        <OptionChoices key={group.id} group={group} chosen={optionIds} onChange={setOptionIds} />
      ))}
      {!obstacle && (
        <label className={styles.note}>
          {text.item.note}
          <input
            value={note}
            maxLength={LIMITS.noteLength}
            placeholder={text.item.noteExample}
            autoComplete="off"
            onChange={({ target }) => setNote(target.value)}
          />
        </label>
      )}
      <Facts item={item} />
    </Sheet>
  );
}
