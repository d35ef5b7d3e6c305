import type { GuestItem } from '@garson/contract';
import { formatAmount, toggleOption } from '@garson/domain';
import type { ReactElement } from 'react';
import { text } from '../text/guest';
import styles from './item.module.css';

interface Props {
  group: GuestItem['optionGroups'][number];
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
}

/** It has the group's id, so that its sheet can scroll to it. */
export function OptionChoices({ group, chosen, onChange }: Props): ReactElement {
  const { min, max, options } = group;
  const full = max > 1 && options.filter(({ id }) => chosen.includes(id)).length >= max;
  return (
    <fieldset id={group.id} className={styles.group}>
      <legend>
        <strong>{group.name}</strong> <span>{text.item.rule(min, max)}</span>
      </legend>
      {options.map(({ id, name, priceDelta }) => (
        <label key={id}>
          <input
            // A radio button cannot be tapped off again, which an optional choice must allow.
            type={min === 1 && max === 1 ? 'radio' : 'checkbox'}
            name={group.id}
            checked={chosen.includes(id)}
            disabled={full && !chosen.includes(id)}
            onChange={() => onChange(toggleOption(chosen, group, id))}
          />
          {name} {priceDelta !== 0 && <span>{`${priceDelta > 0 ? '+' : ''}${formatAmount(priceDelta)}`}</span>}
        </label>
      ))}
    </fieldset>
  );
}
