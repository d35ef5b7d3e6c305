import { ROLE_NAMES, signsInByPin } from '@garson/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useOfflineReason } from '../../data/useOfflineReason';
import { useDevice } from '../../device/deviceContext';
import { useSessionState } from '../../session/useSession';
import { sessionText } from '../../text/session';
import { settingsText as text } from '../../text/settings';
import { Row, Section } from '../../ui';
import { type Secret, SecretSheet } from './SecretSheet';

export function OwnAccount(): ReactElement {
  const { session } = useDevice();
  const { profile, claimId } = useSessionState();
  const { name, role, username } = profile.user;
  const needsServer = useOfflineReason();
  const [changing, setChanging] = useState<Secret>();

  return (
    <Section title={text.account}>
      <Row icon={UserRound} title={name} subtitle={claimId ? text.unchecked : `${ROLE_NAMES[role]} · ${username}`} />
      <Row
        icon={UsersRound}
        title={sessionText.switchUser}
        subtitle={text.switchUserHint}
        onPress={() => session.lock()}
      />
      <Row
        chevron
        icon={KeyRound}
        title={text.password.title}
        subtitle={text.password.use}
        disabledReason={needsServer}
        onPress={() => setChanging('password')}
      />
      <Row
        chevron
        icon={RectangleEllipsis}
        title={text.pin.title}
        subtitle={signsInByPin(role) ? text.pin.use : text.pin.useOfManager}
        disabledReason={needsServer}
        onPress={() => setChanging('pin')}
      />
      {changing && <SecretSheet secret={changing} onClose={() => setChanging(undefined)} />}
    </Section>
  );
}
