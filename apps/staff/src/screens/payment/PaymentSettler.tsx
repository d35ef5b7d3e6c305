import { isFinalRefusal } from '@garson/client';
import type { Kurus } from '@garson/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useOnline } from '../../data/useOnline';
import { useDevice } from '../../device/deviceContext';
import { paymentText } from '../../text/payment';
import { Banner, Button, Sheet } from '../../ui';
import { ChangeSheet } from './ChangeSheet';
import { describePayment, useUnsettled } from './unsettled';

const text = paymentText.unsettled;
const RETRY_MS = 3_000;

type Outcome = { clientId: string; payment: string } & ({ change: Kurus } | { refusal: string });

/** Sends each payment whose reply was lost again, under its own `clientId`, and tells the cashier how it ended. */
export function PaymentSettler(): ReactElement | null {
  const { clock } = useDevice().services;
  const { runOrThrow } = useCommand('bills.pay');
  const online = useOnline();
  const { payments, drop } = useUnsettled();
  // Whatever was in flight when the app last stopped has nobody else waiting for it.
  const [inherited] = useState(() => payments.map(({ input }) => input.clientId));
  const [outcome, setOutcome] = useState<Outcome>();
  const due = payments.find(({ lost, input }) => lost || inherited.includes(input.clientId));

  useEffect(() => {
    if (!due || !online || outcome) return undefined;
    let active = true;
    let cancelRetry: (() => void) | undefined;
    const about = { clientId: due.input.clientId, payment: describePayment(due) };
    const end = (settled: Outcome): void => {
      if (active) setOutcome(settled);
    };
    const send = (): void =>
      void runOrThrow(due.input).then(
        ({ change }) => end({ ...about, change }),
        (failure: unknown) => {
          if (isFinalRefusal(failure)) end({ ...about, refusal: failure.message });
          else if (active) cancelRetry = clock.after(RETRY_MS, send);
        },
      );
    send();
    return () => {
      active = false;
      cancelRetry?.();
    };
  }, [due, online, outcome, runOrThrow, clock]);

  if (!outcome) return null;
  // The payment is kept until its outcome has been read, so that a reload or a lock cannot hide the change due.
  const close = (): void => {
    void drop(outcome.clientId);
    setOutcome(undefined);
  };
  if ('change' in outcome) {
    return <ChangeSheet title={text.recorded} subtitle={outcome.payment} change={outcome.change} onClose={close} />;
  }
  return (
    <Sheet
      title={text.refused}
      subtitle={outcome.payment}
      onClose={close}
      footer={<Button large label={paymentText.done} onPress={close} />}
    >
      <Banner title={outcome.refusal} detail={text.refusedDetail} />
    </Sheet>
  );
}
