import type { GuestItem, GuestMenu } from '@garson/contract';
import { foldText, searchFor, unitsOf } from '@garson/domain';
import { Search, SearchX, UtensilsCrossed, X } from 'lucide-react';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useCartState } from '../data/table';
import { text } from '../text/guest';
import { IconButton } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { CategoryBar } from './CategoryBar';
import { ItemRow } from './ItemRow';
import styles from './menu.module.css';

/** A long menu shows these at once, and draws the rest after. */
const FIRST_CATEGORIES = 2;

interface Props {
  menu: GuestMenu;
  onOpen: (item: GuestItem) => void;
  onAdd: (item: GuestItem) => void;
}

function matching({ categories }: GuestMenu, search: string): GuestMenu['categories'] {
  const matches = searchFor(search);
  return categories
    .map((category) => ({
      ...category,
      items: category.items.filter((item) => matches(foldText(`${category.name} ${item.name} ${item.description}`))),
    }))
    .filter(({ items }) => items.length > 0);
}

export function Menu({ menu, onOpen, onAdd }: Props): ReactElement {
  const { lines } = useCartState();
  const [search, setSearch] = useState<string | null>(null);
  const top = useRef<HTMLDivElement>(null);
  const shownCount = useDeferredValue(Number.POSITIVE_INFINITY, FIRST_CATEGORIES);
  if (menu.categories.length === 0) {
    return <Empty icon={UtensilsCrossed} title={text.menu.empty} detail={text.menu.emptyDetail} />;
  }

  const categories = search ? matching(menu, search) : menu.categories;
  const searchForText = (typed: string): void => {
    setSearch(typed);
    top.current?.scrollIntoView();
  };

  return (
    <div ref={top} className={styles.menu}>
      <div className={styles.bar}>
        {search === null ? (
          <>
            <IconButton icon={Search} label={text.menu.search} onClick={() => setSearch('')} />
            <CategoryBar categories={menu.categories} />
          </>
        ) : (
          <>
            <input
              // biome-ignore lint/a11y/noAutofocus: the field appears because the guest asked to search.
              autoFocus
              type="search"
              aria-label={text.menu.search}
              placeholder={text.menu.search}
              value={search}
              onChange={({ target }) => searchForText(target.value)}
            />
            <IconButton icon={X} label={text.menu.closeSearch} onClick={() => setSearch(null)} />
          </>
        )}
      </div>
      {categories.length === 0 && <Empty icon={SearchX} title={text.menu.noMatch} detail={text.menu.noMatchDetail} />}
      {categories.slice(0, shownCount).map(({ id, name, items }) => (
        <section key={id} id={id} className={styles.category}>
          <h2>{name}</h2>
          <ul>
            {items.map((item) => (
              <ItemRow
                key={item.id}
                menu={menu}
                item={item}
                inCart={unitsOf(lines.filter(({ itemId }) => itemId === item.id))}
                onOpen={onOpen}
                onAdd={onAdd}
              />
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}
