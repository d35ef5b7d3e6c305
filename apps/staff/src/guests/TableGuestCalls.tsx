import type { ReactElement } from 'react';
import { PendingOrderSlip } from '../screens/approvals/PendingOrderSlip';
import { useApprovals } from '../screens/approvals/useApprovals';
import { RequestRow } from '../screens/requests/RequestRow';
import { useRequests } from '../screens/requests/useRequests';

/** What one table's guests have sent by QR and are waiting to have answered. */
export function TableGuestCalls({ tableId }: { tableId: string }): ReactElement {
  const orders = useApprovals().data?.orders.filter((order) => order.tableId === tableId);
  const requests = useRequests().data?.requests.filter((request) => request.tableId === tableId);
  return (
    <>
      {orders?.map((order, index) => (
        <PendingOrderSlip key={order.id} atTable order={order} position={index} />
      ))}
      {requests?.map((request, index) => (
        <RequestRow key={request.id} atTable request={request} position={(orders?.length ?? 0) + index} />
      ))}
    </>
  );
}
