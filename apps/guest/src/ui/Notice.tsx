import { CircleAlert, Info } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import styles from './ui.module.css';

export function Notice({ tone, children }: { tone: 'waiting' | 'danger'; children: ReactNode }): ReactElement {
  const Icon = tone === 'danger' ? CircleAlert : Info;
  return (
    <p role={tone === 'danger' ? 'alert' : 'status'} className={`${styles.notice} ${styles[tone]}`}>
      <Icon size={20} />
      {children}
    </p>
  );
}
