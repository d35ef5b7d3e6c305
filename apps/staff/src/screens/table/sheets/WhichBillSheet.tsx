import type { Visit } from '@garson/contract';
import type { ReactElement } from 'react';
import { useStack } from '../../../navigation/useStack';
import { tableText } from '../../../text/table';
import { Amount, Row, Sheet } from '../../../ui';
import { openLines } from '../lineState';

const NAMES_SHOWN = 3;

interface Props {
  visit: Visit;
  screen: 'Bill' | 'Payment';
  onClose: () => void;
}

export function WhichBillSheet({ visit, screen, onClose }: Props): ReactElement {
  const stack = useStack();
  const lines = openLines(visit);
  const contentsOf = (billId: string): string => {
    const names = [...new Set(lines.filter((line) => line.billId === billId).map(({ name }) => name))];
    return names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? '…' : '');
  };
  return (
    <Sheet title={tableText.whichBill} subtitle={visit.label} onClose={onClose}>
      {visit.bills
        .filter(({ status }) => status === 'open')
        .map(({ id, number, remaining }) => (
          <Row
            key={id}
            chevron
            title={tableText.bill(number)}
            subtitle={contentsOf(id)}
            trailing={<Amount bold value={remaining} />}
            onPress={() => {
              onClose();
              stack.navigate(screen, { billId: id });
            }}
          />
        ))}
    </Sheet>
  );
}
