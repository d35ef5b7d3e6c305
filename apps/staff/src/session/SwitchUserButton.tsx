import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useOnline } from '../data/useOnline';
import { useDevice } from '../device/deviceContext';
import { sessionText } from '../text/session';
import { IconButton } from '../ui';

/** For a screen's header: hands a shared device to the next person. */
export function SwitchUserButton(): ReactElement {
  const { session } = useDevice();
  const online = useOnline();
  return (
    <IconButton icon={UsersRound} label={sessionText.switchUser} disabled={!online} onPress={() => session.lock()} />
  );
}
