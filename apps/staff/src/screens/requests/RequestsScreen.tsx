import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { guestsText } from '../../text/guests';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../ui';
import { ConnectionBanner } from '../floor/ConnectionBanner';
import { RequestRow } from './RequestRow';
import { useRequests } from './useRequests';

const text = guestsText.requests;

export function RequestsScreen(): ReactElement {
  const { data, error, refetch } = useRequests();
  return (
    <Screen scroll title={text.title} banner={<ConnectionBanner />}>
      {!data && (error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />)}
      {data?.requests.length === 0 && <EmptyState icon={Hand} title={text.empty} detail={text.emptyDetail} />}
      {data?.requests.map((request, index) => (
        <RequestRow key={request.id} request={request} position={index} />
      ))}
    </Screen>
  );
}
