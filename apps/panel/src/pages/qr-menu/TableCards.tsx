import { isLoopback } from '@garson/client';
import type { QrCard } from '@garson/contract';
import { Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { ExternalLink, Printer, RefreshCw } from 'lucide-react';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { flushSync } from 'react-dom';
import { useSession } from '../../session/useSession';
import { qrMenuText } from '../../text/qr-menu';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { LoopbackAlert } from '../../ui/LoopbackAlert';
import { QrCode } from '../../ui/QrCode';
import { RowAction } from '../../ui/Row';
import { PrintBar } from './PrintBar';
import classes from './qr-menu.module.css';

const text = qrMenuText.cards;
/** Working out a code takes milliseconds, so the page shows these and then draws the rest. */
const FIRST_CARDS = 12;

export function TableCards({ publicUrl, cards }: { publicUrl: string; cards: readonly QrCard[] }): ReactElement {
  const { business } = useSession();
  const [renewing, setRenewing] = useState<QrCard>();
  const [onlyId, setOnlyId] = useState<string>();
  const shownCount = useDeferredValue(cards.length, FIRST_CARDS);
  useWindowEvent('afterprint', () => setOnlyId(undefined));
  if (cards.length === 0) return <Text c="dimmed">{text.none}</Text>;

  const printCards = (tableId?: string): void => {
    flushSync(() => setOnlyId(tableId));
    print();
  };

  return (
    <>
      {/* It prints too, so that nobody sets out cards that lead nowhere. */}
      {isLoopback(publicUrl) && (
        <div className={classes.warning}>
          <LoopbackAlert title={text.loopback}>
            <Text>{text.ownAddress}</Text>
          </LoopbackAlert>
        </div>
      )}
      <PrintBar hint={text.address(publicUrl)} label={text.printAll} onPrint={() => printCards()} />
      <ul className={classes.cards}>
        {cards.slice(0, shownCount).map((card) => (
          <li key={card.tableId} data-screen-only={onlyId !== undefined && onlyId !== card.tableId ? '' : undefined}>
            <div className={classes.card}>
              <strong>{business.name}</strong>
              <QrCode value={card.url} label={text.code(card.label)} size="100%" />
              <b>{card.label}</b>
              <span>{text.scan}</span>
            </div>
            <div data-screen-only>
              <Group gap={0} justify="center">
                <RowAction
                  icon={ExternalLink}
                  label={text.open}
                  of={card.label}
                  onClick={() => open(card.url, '_blank', 'noopener')}
                />
                <RowAction icon={Printer} label={text.print} of={card.label} onClick={() => printCards(card.tableId)} />
                <RowAction icon={RefreshCw} label={text.renew} of={card.label} onClick={() => setRenewing(card)} />
              </Group>
            </div>
          </li>
        ))}
      </ul>
      {renewing && (
        <ConfirmDialog
          title={text.renew}
          warning={text.renewWarning(renewing.label)}
          command="tables.renewToken"
          input={{ tableId: renewing.tableId }}
          onClose={() => setRenewing(undefined)}
        />
      )}
    </>
  );
}
