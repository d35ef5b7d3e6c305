import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { guestsText } from '../../text/guests';
import { EmptyState, ErrorState, LoadingState, Screen, Stack } from '../../ui';
import { ConnectionBanner } from '../floor/ConnectionBanner';
import { PendingOrderSlip } from './PendingOrderSlip';
import { useApprovals } from './useApprovals';

const text = guestsText.approvals;

export function ApprovalsScreen(): ReactElement {
  const { data, error, refetch } = useApprovals();
  return (
    <Screen scroll title={text.title} banner={<ConnectionBanner />}>
      {!data && (error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />)}
      {data?.orders.length === 0 && <EmptyState icon={Bell} title={text.empty} detail={text.emptyDetail} />}
      <Stack>
        {data?.orders.map((order, index) => (
          <PendingOrderSlip key={order.id} order={order} position={index} />
        ))}
      </Stack>
    </Screen>
  );
}
