import type { BillLine } from '@garson/contract';
import { equalParts, formatAmount, LIMITS, paidPartCount } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { billText } from '../../../text/bill';
import { CommandSheet } from '../../../till/CommandSheet';
import { Figure } from '../../../till/Figure';
import { useUnits } from '../../../till/useUnits';
import { Button, Row, Segmented, Stack, Stepper, Text } from '../../../ui';
import type { BillSheetProps } from './billSheet';

const text = billText.split;
const WAYS = (['equally', 'byItem'] as const).map((value) => ({ value, label: text.ways[value] }));
const SUMS = (['remaining', 'total'] as const).map((value) => ({ value, label: text.of[value] }));

export function SplitSheet({ bill, offered, onDone, onClose }: BillSheetProps & { offered: BillLine[] }): ReactElement {
  const split = useCommand('bills.split');
  const cancel = useCommand('bills.cancelSplit');
  const [way, setWay] = useState<keyof typeof text.ways>('equally');
  const [parts, setParts] = useState(Math.max(bill.parts.length - paidPartCount(bill.parts, bill.paid), 2));
  const [of, setOf] = useState<keyof typeof text.of>('remaining');
  const { lines, worth, picker } = useUnits(offered);
  const billId = bill.id;
  const [first, other] = equalParts(bill[of], parts);

  const submit = async (): Promise<void> => {
    const result = await split.run(way === 'equally' ? { billId, parts, of } : { billId, lines });
    // Whoever asked for their own items is the one standing at the till.
    if (result) onDone(result.newBill ?? result.bill);
  };
  const unsplit = async (): Promise<void> => {
    const result = await cancel.run({ billId });
    if (result) onDone(result.bill);
  };

  return (
    <CommandSheet
      title={text.title}
      subtitle={[
        `${billText.total} ${formatAmount(bill.total)}`,
        bill.paid > 0 && `${billText.remaining} ${formatAmount(bill.remaining)}`,
      ]
        .filter(Boolean)
        .join(' · ')}
      command={{ pending: split.pending, error: split.error ?? cancel.error }}
      confirm={
        way === 'equally'
          ? { label: text.equally(parts), onPress: submit }
          : { label: worth ? text.byItem : billText.chooseUnits, detail: worth, disabled: !worth, onPress: submit }
      }
      onClose={onClose}
    >
      <Stack padded>
        <Segmented label={text.title} options={WAYS} value={way} onChange={setWay} />
      </Stack>
      {way === 'byItem' ? (
        picker
      ) : (
        <>
          <Row
            title={text.people}
            trailing={<Stepper label={text.people} value={parts} min={2} max={LIMITS.splitParts} onChange={setParts} />}
          />
          <Stack padded gap="sm">
            {bill.paid > 0 && <Segmented label={text.ofWhat} options={SUMS} value={of} onChange={setOf} />}
            {first !== undefined && <Figure rank="strong" label={text.firstPart} value={first} />}
            {other !== undefined && <Figure rank="strong" label={text.otherParts(parts - 1)} value={other} />}
            {bill.paid > 0 && of === 'total' && (
              <Text variant="caption" tone="pencil">
                {text.alreadyPaid(formatAmount(bill.paid))}
              </Text>
            )}
            {bill.parts.length > 0 && (
              <Button kind="danger" label={text.cancel} busy={cancel.pending} onPress={unsplit} />
            )}
          </Stack>
        </>
      )}
    </CommandSheet>
  );
}
