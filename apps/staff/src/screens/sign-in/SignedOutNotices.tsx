import type { ReactElement } from 'react';
import { useAppSelector } from '../../device/store';
import { sessionText } from '../../text/session';
import { Banner } from '../../ui';

const text = sessionText.signIn;

/** After a forced sign-out: why it happened, and that the unsent orders are safe. */
export function SignedOutNotices(): ReactElement {
  const reason = useAppSelector((state) => state.session.endedBecause);
  const orders = useAppSelector((state) => state.queue);
  const authors = [...new Set(orders.map(({ author }) => author.name))].join(', ');
  return (
    <>
      {reason !== null && <Banner tone="waiting" title={text.signedOut} detail={reason} />}
      {orders.length > 0 && (
        <Banner tone="waiting" title={text.queueKept(orders.length)} detail={text.queueKeptDetail(authors)} />
      )}
    </>
  );
}
