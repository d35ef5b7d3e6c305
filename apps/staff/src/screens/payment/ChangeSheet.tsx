import type { Kurus } from '@garson/domain';
import type { ReactElement } from 'react';
import { paymentText as text } from '../../text/payment';
import { Figure } from '../../till/Figure';
import { Button, Sheet } from '../../ui';
import { useSteady } from './useSteady';

interface Props {
  title: string;
  subtitle: string;
  change: Kurus;
  onClose: () => void;
}

/** Stays up while the cashier counts the change out. */
export function ChangeSheet({ title, subtitle, change, onClose }: Props): ReactElement {
  const steady = useSteady(title);
  return (
    <Sheet
      padded={change > 0}
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button large label={text.done} disabled={!steady} onPress={onClose} />}
    >
      {change > 0 && <Figure rank="due" tone="ready" label={text.change} value={change} />}
    </Sheet>
  );
}
