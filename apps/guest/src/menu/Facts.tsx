import type { GuestItem } from '@garson/contract';
import { ALLERGEN_NAMES } from '@garson/domain';
import type { ReactElement } from 'react';
import { text } from '../text/guest';
import styles from './item.module.css';

const { facts } = text;

/** What a menu must declare. Whatever nobody entered says so, and never reads as "none". */
export function Facts({
  item: { allergens, ingredients, calories, alcohol, pork },
}: {
  item: GuestItem;
}): ReactElement {
  const allergenNames = allergens?.map((allergen) => ALLERGEN_NAMES[allergen]).join(', ');
  const rows = [
    [facts.allergens, allergens === null ? facts.askWaiter : allergenNames || facts.noAllergens],
    [facts.ingredients, ingredients || facts.notEntered],
    [facts.calories, calories === null ? facts.notEntered : facts.kcal(calories)],
    [facts.pork, pork === null ? facts.notEntered : pork ? facts.contains : facts.containsNone],
    // Alcohol has no "not entered" to tell from "none", so only its presence is declared.
    ...(alcohol ? [[facts.alcohol, facts.contains]] : []),
  ];
  return (
    <dl className={styles.facts}>
      {rows.map(([term, value]) => (
        <div key={term}>
          <dt>{term}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
