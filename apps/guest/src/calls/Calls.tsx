import { createCommandIds, newUuid } from '@garson/client';
import { REQUEST_TYPES, type RequestType } from '@garson/domain';
import { Check, GlassWater, Hand, type LucideIcon, ReceiptText } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTable } from '../data/table';
import { text } from '../text/guest';
import { Notice } from '../ui/Notice';
import styles from './calls.module.css';

const ICONS: Record<RequestType, LucideIcon> = { waiter: Hand, water: GlassWater, bill: ReceiptText };

/** Waiter, water and bill. Each shows as asked until staff have handled it. */
export function Calls({ open }: { open: readonly RequestType[] }): ReactElement {
  const { api, tableToken } = useTable();
  const [ids] = useState(() => createCommandIds(newUuid));
  const [asking, setAsking] = useState<RequestType>();
  const [error, setError] = useState<string>();

  const ask = (type: RequestType): void => {
    setError(undefined);
    setAsking(type);
    ids
      .run({ type }, (clientId) => api.call('guest.request', { tableToken, type, clientId }))
      .catch((failure: Error) => setError(failure.message))
      .finally(() => setAsking(undefined));
  };

  return (
    <section aria-label={text.calls.title}>
      <div className={styles.calls} aria-live="polite">
        {REQUEST_TYPES.map((type) => {
          const asked = open.includes(type);
          const Icon = asked ? Check : ICONS[type];
          return (
            <button
              key={type}
              type="button"
              className={asked ? styles.asked : undefined}
              aria-busy={asking === type}
              disabled={asked || asking === type}
              onClick={() => ask(type)}
            >
              <Icon size={22} />
              {asked ? text.calls[type].asked : text.calls[type].ask}
            </button>
          );
        })}
      </div>
      {error && <Notice tone="danger">{error}</Notice>}
    </section>
  );
}
