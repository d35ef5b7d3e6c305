import type { Ticket } from '@garson/contract';
import { useEffect, useMemo, useRef } from 'react';
import { useAlertOnNew } from '../../alerts/useAlertOnNew';
import { kitchenText } from '../../text/kitchen';

const text = kitchenText.alerts;

interface News {
  id: string;
  title: string;
  body: string;
}

function newsOf({ id, firedAt, tableLabel, lines }: Ticket): News[] {
  const kind = firedAt === null ? 'held' : 'fired';
  const voids = lines
    .filter(({ voidedQty }) => voidedQty > 0)
    .map(({ id: lineId, qty, name }) => ({
      id: `${lineId} ${qty}`,
      title: text.voided,
      body: `${tableLabel}, ${name}`,
    }));
  const untouched = lines.some(({ qty, kitchenStatus }) => qty > 0 && kitchenStatus === 'new');
  return untouched ? [...voids, { id: `${id} ${kind}`, title: text[kind], body: tableLabel }] : voids;
}

/** Sounds for a new card, a Marş and a void, once each: a card that comes back by undo is not news. */
export function useKitchenAlerts(tickets: readonly Ticket[] | undefined): void {
  const told = useRef(new Set<string>());
  const news = useMemo(() => tickets?.flatMap(newsOf).filter(({ id }) => !told.current.has(id)), [tickets]);
  useAlertOnNew(news, ({ title, body }) => ({ title, body }));
  useEffect(() => {
    for (const { id } of news ?? []) told.current.add(id);
  }, [news]);
}
