import { ROLE_NAMES } from '@garson/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useOfflineReason } from '../../data/useOfflineReason';
import { useOnline } from '../../data/useOnline';
import { useDevice } from '../../device/deviceContext';
import { useBack } from '../../navigation/useBack';
import { useStack } from '../../navigation/useStack';
import { useOutbox } from '../../outbox/useOutbox';
import { useQueueBlock } from '../../outbox/useQueueBlock';
import { PrinterStatus } from '../../printing/PrinterStatus';
import { useSession } from '../../session/useSession';
import { queueText } from '../../text/queue';
import { sessionText } from '../../text/session';
import { settingsText as text } from '../../text/settings';
import { Badge, Button, Row, Screen, Section, Stack } from '../../ui';
import { KitchenLinks } from '../kitchen/KitchenLinks';
import { BranchChoice } from './BranchChoice';

export function SettingsScreen(): ReactElement {
  const { session, link } = useDevice();
  const { user, business, branch } = useSession();
  const stack = useStack();
  const online = useOnline();
  const queued = useOutbox().orders.length;
  const blocked = useQueueBlock();
  const needsServer = useOfflineReason();

  return (
    <Screen scroll title={text.title} subtitle={`${business.name} · ${branch.name}`} onBack={useBack()}>
      <Section title={text.account}>
        <Row icon={UserRound} title={user.name} subtitle={`${ROLE_NAMES[user.role]} · ${user.username}`} />
        <Row
          icon={UsersRound}
          title={sessionText.switchUser}
          subtitle={text.switchUserHint}
          disabledReason={needsServer}
          onPress={() => session.lock()}
        />
      </Section>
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
