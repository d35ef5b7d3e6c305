import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useDevice } from '../device/deviceContext';
import { sessionText } from '../text/session';
import { IconButton } from '../ui';

/** For a screen's header: hands a shared device to the next person. */
export function SwitchUserButton(): ReactElement {
  const { session } = useDevice();
  return <IconButton icon={UsersRound} label={sessionText.switchUser} onPress={() => session.lock()} />;
}
