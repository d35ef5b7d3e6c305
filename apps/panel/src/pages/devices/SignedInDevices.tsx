import type { SignedInDevice } from '@garson/contract';
import { formatDateTime, ROLE_NAMES } from '@garson/domain';
import { useInterval } from '@mantine/hooks';
import { LogOut } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useRead } from '../../data/useRead';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { accountsText } from '../../text/accounts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Row, RowAction } from '../../ui/Row';
import { Waiting } from '../../ui/Waiting';

const text = accountsText.devices;

/** Signing in wakes no live query, and whoever has just connected a phone looks for it here. */
const LOOK_AGAIN_MS = 5_000;

export function SignedInDevices(): ReactElement {
  const { utcOffsetMinutes } = useSession().business;
  const query = useRead('devices.list', {});
  useInterval(() => void query.refetch(), LOOK_AGAIN_MS, { autoInvoke: true });
  const [leaving, setLeaving] = useState<SignedInDevice>();
  if (!query.data) return <Waiting query={query} />;

  return (
    <Sheet title={text.signedIn}>
      {query.data.devices.map((device) => {
        const { sessionId, user, deviceName, isThis, signedInAt, lastSeenAt } = device;
        const title = text.holder(user.name, deviceName);
        const facts = [
          ROLE_NAMES[user.role],
          text.signedInAt(formatDateTime(signedInAt, utcOffsetMinutes)),
          isThis ? text.here : text.lastSeen(formatDateTime(lastSeenAt, utcOffsetMinutes)),
        ];
        return (
          <Row key={sessionId} title={title} detail={facts.join(' · ')}>
            {!isThis && <RowAction icon={LogOut} label={text.signOut} of={title} onClick={() => setLeaving(device)} />}
          </Row>
        );
      })}
      {leaving && (
        <ConfirmDialog
          title={text.signOut}
          warning={text.signOutWarning(leaving.user.name, leaving.deviceName)}
          command="devices.signOut"
          input={{ sessionId: leaving.sessionId }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Sheet>
  );
}
