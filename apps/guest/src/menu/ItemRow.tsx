import type { GuestItem, GuestMenu } from '@garson/contract';
import { ALLERGEN_NAMES, formatAmount } from '@garson/domain';
import { Plus } from 'lucide-react';
import { memo, type ReactElement } from 'react';
import { text } from '../text/guest';
import { whyUnavailable } from './availability';
import styles from './menu.module.css';

interface Props {
  menu: GuestMenu;
  item: GuestItem;
  inCart: number;
  onOpen: (item: GuestItem) => void;
  onAdd: (item: GuestItem) => void;
}

/** A row with no allergens line would read as "none", so one that nobody entered says so. */
function declarations({ allergens, alcohol, pork, calories }: GuestItem): string {
  return [
    allergens === null ? text.facts.allergensNotEntered : allergens.map((name) => ALLERGEN_NAMES[name]).join(', '),
    alcohol && text.facts.containsAlcohol,
    pork && text.facts.containsPork,
    calories !== null && text.facts.kcal(calories),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const ItemRow = memo(function ItemRow({ menu, item, inCart, onOpen, onAdd }: Props): ReactElement {
  const unavailable = whyUnavailable(item, menu);
  return (
    <li className={styles.item} data-sold-out={item.soldOut}>
      <button type="button" className={styles.open} onClick={() => onOpen(item)}>
        {item.photoId && <img src={`/photos/${item.photoId}`} alt="" loading="lazy" />}
        <span className={styles.words}>
          <strong>{item.name}</strong>{' '}
          {item.description && <span className={styles.description}>{item.description}</span>}{' '}
          <span className={styles.declarations}>{declarations(item)}</span>{' '}
          <span className={styles.price}>
            {formatAmount(item.price)} {unavailable && <span className={styles.badge}>{unavailable}</span>}
          </span>
        </span>
      </button>
      {menu.qrOrdering && !unavailable && (
        <button
          type="button"
          className={styles.add}
          aria-label={text.menu.addOne(item.name, inCart)}
          data-in-cart={inCart > 0}
          onClick={() => onAdd(item)}
        >
          <span>{inCart > 0 ? inCart : <Plus size={20} />}</span>
        </button>
      )}
    </li>
  );
});
