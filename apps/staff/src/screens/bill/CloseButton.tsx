import type { Bill } from '@garson/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/useOnline';
import { billText } from '../../text/bill';
import { Button } from '../../ui';
import { useTableCommand } from '../table/useTableCommand';

/** For a balance that reached 0 some other way than a payment. */
export function CloseButton({ billId, onDone }: { billId: string; onDone: (bill: Bill) => void }): ReactElement {
  const command = useTableCommand('bills.close');
  const close = async (): Promise<void> => {
    const result = await command.run({ billId });
    if (result) onDone(result.bill);
  };
  return <Button large label={billText.close} busy={command.pending} disabled={!useOnline()} onPress={close} />;
}
