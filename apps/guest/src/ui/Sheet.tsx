import { X } from 'lucide-react';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { text } from '../text/guest';
import { IconButton } from './Button';
import styles from './ui.module.css';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view above the actions. */
  notice?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. The browser's dialog holds the focus, and closes on Escape or Android's back. */
export function Sheet({ title, onClose, notice, actions, children }: Props): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    return () => element?.close();
  }, []);

  return (
    // biome-ignore lint/a11y/useKeyWithClickEvents: the click is on the backdrop, whose key is Escape.
    <dialog
      ref={dialog}
      aria-label={title}
      className={styles.sheet}
      onClose={({ currentTarget }) => currentTarget.open || onClose()}
      onClick={({ target, currentTarget }) => target === currentTarget && onClose()}
    >
      <header>
        <h2>{title}</h2>
        <IconButton icon={X} label={text.close} onClick={onClose} />
      </header>
      {/* biome-ignore lint/a11y/noNoninteractiveTabindex: what scrolls must be reachable by keyboard. */}
      <div className={styles.body} tabIndex={0}>
        {children}
      </div>
      {notice}
      {actions && <div className={styles.actions}>{actions}</div>}
    </dialog>
  );
}
