import Inbox from 'lucide-react-native/icons/inbox';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useOnline } from '../../data/useOnline';
import { useDevice } from '../../device/deviceContext';
import { useBack } from '../../navigation/useBack';
import { useStack } from '../../navigation/useStack';
import { useOutbox } from '../../outbox/useOutbox';
import { useQueueBlock } from '../../outbox/useQueueBlock';
import { PrinterStatus } from '../../printing/PrinterStatus';
import { useSession, useSessionState } from '../../session/useSession';
import { queueText } from '../../text/queue';
import { sessionText } from '../../text/session';
import { settingsText as text } from '../../text/settings';
import { Badge, Button, Row, Screen, Section, Stack } from '../../ui';
import { KitchenLinks } from '../kitchen/KitchenLinks';
import { BranchChoice } from './BranchChoice';
import { OwnAccount } from './OwnAccount';

export function SettingsScreen(): ReactElement {
  const { session, link } = useDevice();
  const { business, branch } = useSession();
  const stack = useStack();
  const online = useOnline();
  const queued = useOutbox().orders.length;
  // Offline nobody could sign back in, so an unchecked PIN is not enough to sign out.
  const { claimId } = useSessionState();
  const blocked = useQueueBlock() ?? (claimId && text.unchecked);

  return (
    <Screen scroll title={text.title} subtitle={`${business.name} · ${branch.name}`} onBack={useBack()}>
      <OwnAccount />
      <BranchChoice />
      <KitchenLinks />
      <PrinterStatus />
      <Section title={text.device}>
        <Row
          icon={Inbox}
          title={queueText.title}
          subtitle={queued > 0 ? sessionText.signIn.queueKept(queued) : text.queueEmpty}
          tone={queued > 0 ? 'waiting' : undefined}
          chevron
          onPress={() => stack.navigate('Queue')}
        />
        <Row
          icon={Server}
          title={sessionText.server.title}
          subtitle={link.serverUrl}
          trailing={<Badge label={online ? text.online : text.offline} tone={online ? 'ready' : 'danger'} />}
        />
      </Section>
      <Stack padded>
        <Button
          kind="danger"
          icon={LogOut}
          label={text.signOut}
          disabledReason={blocked}
          onPress={() => session.signOut()}
        />
      </Stack>
    </Screen>
  );
}
