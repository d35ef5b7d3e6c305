import type { Ticket, TicketLine } from '@garson/contract';
import { groupBy, type KitchenStatus } from '@garson/domain';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDevice } from '../../device/deviceContext';
import { useTableCommand } from '../table/useTableCommand';
import { afterTap, boardOf, isFinished, type StatusTap } from './board';

/** A tap stays drawn this long after its reply: the push has time to come, and a double tap cannot hit the next card. */
const LINGER_MS = 600;
const UNDO_MS = 5_000;

export interface CardActions {
  setStatus(ticket: Ticket, lines: readonly TicketLine[], status: KitchenStatus): void;
  acknowledge(line: TicketLine): void;
}

interface Board {
  cards: Ticket[];
  actions: CardActions;
  /** The card that was finished in the last five seconds. */
  finished: { label: string; undo(): void } | undefined;
}

export function useBoard(tickets: readonly Ticket[] | undefined): Board {
  const { clock } = useDevice().services;
  const { run: sendStatus } = useTableCommand('kds.setStatus');
  const { run: sendSeen } = useTableCommand('kds.acknowledgeVoid');
  const [taps, setTaps] = useState<StatusTap[]>([]);
  const [last, setLast] = useState<{ ticket: Ticket; lines: readonly TicketLine[] }>();
  const queue = useRef(Promise.resolve());

  useEffect(() => last && clock.after(UNDO_MS, () => setLast(undefined)), [last, clock]);

  const setStatus = useCallback<CardActions['setStatus']>(
    (ticket, lines, status) => {
      const lineIds = lines.map(({ id }) => id);
      const tap = { ticket, lineIds, status };
      const forget = (): void => setTaps((drawn) => drawn.filter((other) => other !== tap));
      const undoable = { ticket, lines };
      setTaps((drawn) => [...drawn, tap]);
      if (isFinished(afterTap(ticket, tap))) setLast(undoable);
      else setLast((shown) => (shown?.ticket.id === ticket.id ? undefined : shown));
      // One at a time, or "ready" could overtake the "preparing" before it.
      queue.current = queue.current.then(async () => {
        if (await sendStatus({ lineIds, status })) {
          setTimeout(forget, LINGER_MS);
          return;
        }
        forget();
        setLast((shown) => (shown === undoable ? undefined : shown));
      });
    },
    [sendStatus],
  );

  const actions = useMemo<CardActions>(
    () => ({ setStatus, acknowledge: ({ id }) => void sendSeen({ lineIds: [id] }) }),
    [setStatus, sendSeen],
  );

  return {
    cards: useMemo(() => boardOf(tickets ?? [], taps), [tickets, taps]),
    actions,
    finished: last && {
      label: last.ticket.tableLabel,
      undo() {
        setLast(undefined);
        const byStatus = groupBy(last.lines, ({ kitchenStatus }) => kitchenStatus);
        for (const [status, lines] of byStatus) setStatus(last.ticket, lines, status);
      },
    },
  };
}
