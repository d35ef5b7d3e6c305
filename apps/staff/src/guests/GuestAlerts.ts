import { useAlertOnNew } from '../alerts/useAlertOnNew';
import { useApprovals } from '../screens/approvals/useApprovals';
import { useRequests } from '../screens/requests/useRequests';
import { guestsText as text } from '../text/guests';

/** Tells everyone who serves of each new QR order and request, whichever screen they are on. */
export function GuestAlerts(): null {
  useAlertOnNew(useApprovals().data?.orders, ({ tableLabel, lines }) => ({
    title: text.approvals.alert(tableLabel),
    body: lines.map(({ qty, name }) => `${qty} ${name}`).join(', '),
  }));
  useAlertOnNew(useRequests().data?.requests, ({ tableLabel, type }) => ({
    title: text.requests.atTable(tableLabel, type),
  }));
  return null;
}
