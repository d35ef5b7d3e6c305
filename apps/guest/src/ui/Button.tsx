import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import styles from './ui.module.css';

interface Props extends ComponentProps<'button'> {
  kind?: 'primary' | 'secondary';
  icon?: LucideIcon;
  /** At the far end: the amount that the button adds or sends. */
  detail?: string;
}

export function Button({ kind = 'primary', icon: Icon, detail, children, ...button }: Props): ReactElement {
  return (
    <button type="button" className={`${styles.button} ${styles[kind]}`} {...button}>
      {Icon && <Icon size={20} />}
      {children} {detail && <span className={styles.detail}>{detail}</span>}
    </button>
  );
}

interface IconProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ icon: Icon, label, ...button }: IconProps): ReactElement {
  return (
    <button type="button" className={styles.iconButton} aria-label={label} {...button}>
      <Icon size={22} />
    </button>
  );
}
