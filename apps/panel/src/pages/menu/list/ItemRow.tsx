import type { MenuItem } from '@garson/contract';
import { formatAmount, formatNumber } from '@garson/domain';
import { Input, UnstyledButton } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { commonText } from '../../../text/common';
import { menuText } from '../../../text/menu';
import classes from '../menu.module.css';
import { parsePrice } from '../typed-price';

const text = menuText.list;

interface Props {
  item: MenuItem;
  station: string;
  onEdit(): void;
}

/** The price and the sold-out mark are changed in place; the name opens everything else. */
export function ItemRow({ item, station, onEdit }: Props): ReactElement {
  const { id: itemId, name, price } = item;
  const update = useCommand('items.update');
  const mark = useCommand('items.setSoldOut');
  const [draft, setDraft] = useState<{ typed: string; problem?: string }>();
  const problem = draft?.problem ?? mark.error?.message;

  async function savePrice(): Promise<void> {
    if (!draft) return;
    const { typed } = draft;
    const parsed = parsePrice(typed);
    if (!parsed.ok) return setDraft({ typed, problem: parsed.message });
    if (update.isPending && parsed.amount === update.variables.price) return;
    if (!update.isPending && parsed.amount === price) return setDraft(undefined);
    // A mutation's own callbacks do not run once a new search has taken this row off the page.
    await update.mutateAsync({ itemId, price: parsed.amount }).then(
      () => {
        setDraft((latest) => (latest?.typed === typed ? undefined : latest));
        notifications.show({ message: text.priceSaved(name, formatAmount(price), formatAmount(parsed.amount)) });
      },
      ({ message }: Error) => {
        setDraft({ typed, problem: message });
        notifications.show({ color: 'red', title: text.priceNotSaved(name), message });
      },
    );
  }

  return (
    <div className={classes.item}>
      <UnstyledButton className={classes.open} aria-label={commonText.of(text.edit, name)} onClick={onEdit}>
        {item.photoId && <img src={`/photos/${item.photoId}`} alt="" width={40} height={40} loading="lazy" />}
        <span>
          <b>{name}</b>
          <span className={classes.detail}>
            {[station, ...item.optionGroups.map((group) => group.name)].join(' · ')}
          </span>
        </span>
      </UnstyledButton>
      <Input
        className={classes.figure}
        aria-label={commonText.of(text.price, name)}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        error={draft?.problem !== undefined}
        value={draft?.typed ?? formatNumber(price)}
        onChange={(event) => setDraft({ typed: event.currentTarget.value })}
        onFocus={(event) => event.currentTarget.select()}
        onBlur={() => draft?.problem ?? savePrice()}
        onKeyDown={({ key }) => {
          if (key === 'Enter') void savePrice();
          if (key === 'Escape') setDraft(undefined);
        }}
      />
      <label className={classes.soldOut}>
        <input
          type="checkbox"
          aria-label={commonText.of(text.soldOut, name)}
          checked={mark.isPending ? mark.variables.soldOut : item.soldOut}
          onChange={(event) => mark.mutate({ itemId, soldOut: event.currentTarget.checked })}
        />
        {text.soldOut}
      </label>
      {problem && (
        <div role="alert" className={classes.rowProblem}>
          {problem}
        </div>
      )}
    </div>
  );
}
