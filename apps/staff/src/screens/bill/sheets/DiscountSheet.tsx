import {
  assertCoversPaid,
  type Balance,
  balanceOf,
  type Discount,
  type DiscountEntry,
  formatAmount,
  formatNumber,
  parseDiscount,
  roundedDown,
} from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useApproval } from '../../../approval/useApproval';
import { useCommand } from '../../../data/useCommand';
import { useCan } from '../../../session/useCan';
import { useSession } from '../../../session/useSession';
import { billText } from '../../../text/bill';
import { CommandSheet } from '../../../till/CommandSheet';
import { Figure } from '../../../till/Figure';
import { ReasonField } from '../../../till/ReasonField';
import { refusalBy } from '../../../till/typedAmount';
import { Button, MoneyKeypad, Segmented } from '../../../ui';
import type { BillSheetProps } from './billSheet';

const text = billText.discount;
const ENTRIES = (['pct', 'amount', 'total'] as const).map((value) => ({ value, label: text.entries[value] }));
const USUAL_PERCENTS = [5, 10, 15, 20].map((percent) => ({ value: String(percent), label: text.percent(percent) }));

export function DiscountSheet({ bill, onDone, onClose }: BillSheetProps): ReactElement {
  const command = useCommand('bills.discount');
  const approval = useApproval();
  const { discountLimitPct } = useSession().user;
  const limit = useCan('manage') || discountLimitPct >= 100 ? undefined : text.limit(discountLimitPct);
  const [entry, setEntry] = useState<DiscountEntry>('pct');
  const { control, handleSubmit, setValue, clearErrors } = useForm({ defaultValues: { typed: '', reason: '' } });

  const balanceWith = (discount: Discount): Balance => balanceOf(bill.subtotal, { ...bill, ...discount }, bill.paid);
  const validate = (typed: string): string | undefined => {
    const read = parseDiscount(entry, typed, bill.subtotal);
    return read.ok ? refusalBy(() => assertCoversPaid(balanceWith(read.discount))) : read.message;
  };
  const { field, fieldState } = useController({ control, name: 'typed', rules: { validate } });
  const parsed = parseDiscount(entry, field.value, bill.subtotal);
  const after = parsed.ok ? balanceWith(parsed.discount) : undefined;
  const roundTotals = roundedDown(bill.total);

  const apply = (discount: Discount, reason?: string): Promise<void> => {
    const { discountType: type, discountValue: value } = discount;
    const subject = `${formatAmount(balanceWith(discount).discount)} · ${billText.discountRow(type === 'pct' ? value : undefined)}`;
    return approval.attempt(subject, async (consent) => {
      onDone((await command.runOrThrow({ billId: bill.id, type, value, reason, approval: consent })).bill);
    });
  };
  const submit = handleSubmit(({ reason }) => parsed.ok && apply(parsed.discount, reason.trim() || undefined));

  const switchTo = (next: DiscountEntry): void => {
    const [nearest] = roundTotals;
    setEntry(next);
    setValue('typed', next === 'total' && nearest ? formatNumber(nearest) : '');
    clearErrors();
  };

  const subtotal = `${billText.subtotal} ${formatAmount(bill.subtotal)}`;
  return (
    <CommandSheet
      padded
      title={text.title}
      subtitle={bill.discount > 0 ? `${subtotal} · ${text.replaces(formatAmount(bill.discount))}` : subtotal}
      command={approval}
      summary={
        <>
          <Figure tone="pencil" label={text.title} value={(after ?? bill).discount} />
          <Figure rank="strong" label={billText.total} value={(after ?? bill).total} />
        </>
      }
      confirm={{ label: text.apply, onPress: submit }}
      onClose={onClose}
    >
      <Segmented label={text.entry} options={ENTRIES} value={entry} onChange={switchTo} />
      {entry === 'pct' && (
        <Segmented label={text.usualPercents} options={USUAL_PERCENTS} value={field.value} onChange={field.onChange} />
      )}
      <MoneyKeypad
        key={entry}
        label={text.fields[entry]}
        unit={entry === 'pct' ? '%' : undefined}
        value={field.value}
        shortcuts={entry === 'total' ? roundTotals : undefined}
        hint={limit}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onSubmit={submit}
      />
      <ReasonField optional control={control} name="reason" />
      {bill.discountType !== 'none' && (
        <Button
          kind="danger"
          label={text.remove}
          onPress={() => void apply({ discountType: 'none', discountValue: 0 })}
        />
      )}
    </CommandSheet>
  );
}
