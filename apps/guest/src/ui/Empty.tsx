import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import styles from './ui.module.css';

export function Empty({
  icon: Icon,
  title,
  detail,
}: {
  icon: LucideIcon;
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <div role="status" className={styles.empty}>
      <Icon size={40} />
      <strong>{title}</strong>
      {detail && <p>{detail}</p>}
    </div>
  );
}
