import type { GuestMenu } from '@garson/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { text } from '../text/guest';
import styles from './menu.module.css';

/** A category is the current one once its top has come this near to the window's. */
const REACHED_PX = 96;

/** Jumps to a category, and marks the one being read. Each category's section has its id. */
export function CategoryBar({ categories }: Pick<GuestMenu, 'categories'>): ReactElement {
  const bar = useRef<HTMLElement>(null);
  const tappedId = useRef<string>(undefined);
  const [currentId, setCurrentId] = useState<string>();

  useEffect(() => {
    const follow = (): void => {
      const reached = categories.filter(
        ({ id }) => (document.getElementById(id)?.getBoundingClientRect().top ?? 0) <= REACHED_PX,
      );
      // The page ends before a short last category can reach the top, so there the one that was tapped stands.
      if (scrollY + innerHeight < document.documentElement.scrollHeight - 1) tappedId.current = undefined;
      setCurrentId(tappedId.current ?? (reached.at(-1) ?? categories[0])?.id);
    };
    follow();
    addEventListener('scroll', follow, { passive: true });
    return () => removeEventListener('scroll', follow);
  }, [categories]);

  useEffect(() => {
    const current = bar.current?.children[categories.findIndex(({ id }) => id === currentId)];
    if (current instanceof HTMLElement) bar.current?.scrollTo({ left: current.offsetLeft - REACHED_PX / 2 });
  }, [categories, currentId]);

  const jumpTo = (id: string): void => {
    tappedId.current = id;
    setCurrentId(id);
    document.getElementById(id)?.scrollIntoView();
  };

  return (
    <nav ref={bar} aria-label={text.menu.categories} className={styles.categories}>
      {categories.map(({ id, name }) => (
        <button key={id} type="button" aria-current={id === currentId} onClick={() => jumpTo(id)}>
          {name}
        </button>
      ))}
    </nav>
  );
}
