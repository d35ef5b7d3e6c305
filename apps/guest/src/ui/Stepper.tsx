import { GUEST_LIMITS } from '@garson/domain';
import { Minus, Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { text } from '../text/guest';
import { IconButton } from './Button';
import styles from './ui.module.css';

interface Props {
  label: string;
  value: number;
  /** 0 where the last step down removes the line. */
  min: 0 | 1;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, onChange }: Props): ReactElement {
  return (
    <div className={styles.stepper}>
      <IconButton
        icon={value === 1 && min === 0 ? Trash2 : Minus}
        label={text.decrease(label)}
        disabled={value <= min}
        onClick={() => onChange(value - 1)}
      />
      <output aria-label={label}>{value}</output>
      <IconButton
        icon={Plus}
        label={text.increase(label)}
        disabled={value >= GUEST_LIMITS.qtyPerLine}
        onClick={() => onChange(value + 1)}
      />
    </div>
  );
}
