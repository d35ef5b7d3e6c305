import type { Bill, Result } from '@garson/contract';
import {
  applyPayment,
  banknotesFor,
  dueFor,
  formatAmount,
  formatNumber,
  PAYMENT_METHOD_NAMES,
  PAYMENT_METHODS,
} from '@garson/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { paymentText as text } from '../../text/payment';
import { AmountField } from '../../till/AmountField';
import { aboveZero, refusalBy, typedAmount } from '../../till/typedAmount';
import { Banner, Button, EmptyState, Footer, makeStyles, Segmented, size, space } from '../../ui';
import { OpenShiftSheet } from '../shift/OpenShiftSheet';
import { DueHeader } from './DueHeader';
import { BLANK_PAYMENT, referenceOf } from './paymentForm';
import { ReferenceField } from './ReferenceField';
import { TenderOutcome } from './TenderOutcome';
import { describePayment } from './unsettled';
import { useSteady } from './useSteady';
import { useTakePayment } from './useTakePayment';

const METHODS = PAYMENT_METHODS.map((value) => ({ value, label: PAYMENT_METHOD_NAMES[value] }));

interface Props {
  /** The bill as the cashier last saw it. The amount on the keypad never changes under their hand. */
  seen: Bill;
  /** The bill as it is now. */
  live: Bill;
  onSeen: (bill: Bill) => void;
  onPaid: (result: Result<'bills.pay'>) => void;
}

export function PaymentPane({ seen, live, onSeen, onPaid }: Props): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const { control, handleSubmit, reset, setValue, clearErrors, formState } = useForm({ defaultValues: BLANK_PAYMENT });
  const [method, typed, partCount] = useWatch({ control, name: ['method', 'amount', 'partCount'] });
  const payment = useTakePayment(seen, (result) => {
    reset(BLANK_PAYMENT);
    onPaid(result);
  });
  const steady = useSteady(`${seen.remaining} ${seen.paid}`);
  const changed = live.remaining !== seen.remaining;
  const bill = changed ? seen : live;
  const due = dueFor(bill, partCount);
  const suggestion = formatNumber(due);
  const tendered = typedAmount(typed ?? suggestion);
  const ready = online && !changed && (steady || formState.isDirty);

  const submit = handleSubmit(async (values) => {
    if (!ready || tendered === undefined) return;
    const upTo = method === 'cash' ? due : undefined;
    await payment.take({ method, amount: tendered, upTo, reference: referenceOf(values) });
  });

  // The keypad is away until a lost payment is settled, and comes back fresh.
  const waiting = payment.unsettled !== undefined;
  useEffect(() => {
    if (!waiting) return;
    reset(BLANK_PAYMENT);
    onSeen(live);
  }, [waiting, live, reset, onSeen]);

  if (payment.unsettled) {
    const { title, detail } = text.unsettled;
    return <EmptyState icon={Hourglass} title={title} detail={detail(describePayment(payment.unsettled))} />;
  }

  const { refused } = payment;
  const needsShift = refused?.refusal.code === 'shiftRequired';
  return (
    <>
      <ScrollView style={styles.pane} contentContainerStyle={styles.form} keyboardShouldPersistTaps="handled">
        <DueHeader
          bill={bill}
          partCount={partCount}
          onPartCount={(count) => {
            setValue('partCount', count, { shouldDirty: true });
            setValue('amount', null);
          }}
        />
        <Segmented
          label={text.method}
          options={METHODS}
          value={method}
          onChange={(next) => {
            setValue('method', next, { shouldDirty: true });
            clearErrors();
          }}
        />
        <ReferenceField control={control} method={method} />
        <AmountField
          // A new key hands the focus back to the amount, for a hardware keyboard.
          key={`${method} ${suggestion} ${seen.paid}`}
          control={control}
          name="amount"
          label={text.amount[method]}
          suggestion={suggestion}
          hint={method === 'card' ? text.terminal : undefined}
          shortcuts={method === 'cash' ? banknotesFor(due) : undefined}
          check={(amount) => aboveZero(amount) ?? refusalBy(() => applyPayment(method, amount, bill.remaining))}
          onSubmit={submit}
        />
      </ScrollView>
      <Footer narrow>
        {changed && steady && !payment.pending ? (
          <Banner
            tone="waiting"
            title={text.changed(formatAmount(seen.remaining), formatAmount(live.remaining))}
            detail={text.changedDetail}
            action={{ label: text.seen, onPress: () => onSeen(live) }}
          />
        ) : (
          tendered !== undefined && (
            <TenderOutcome method={method} tendered={tendered} due={due} remaining={bill.remaining} />
          )
        )}
        {refused && !needsShift && <Banner title={refused.refusal.message} />}
        <Button
          large
          label={text.confirm}
          detail={tendered === undefined ? undefined : formatAmount(tendered)}
          busy={payment.pending}
          disabled={!ready}
          onPress={submit}
        />
      </Footer>
      {needsShift && (
        <OpenShiftSheet
          subtitle={text.needsShift}
          confirmLabel={text.openShiftAndPay}
          onOpened={() => void payment.take(refused.tender)}
          onClose={payment.dismissRefusal}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  pane: { flex: 1, backgroundColor: colors.paper },
  form: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
}));
