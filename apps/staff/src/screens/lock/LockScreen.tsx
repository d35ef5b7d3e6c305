import type { Colleague } from '@garson/contract';
import { ROLE_NAMES } from '@garson/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useLive } from '../../data/useLive';
import { useOnline } from '../../data/useOnline';
import { useAppSelector } from '../../device/store';
import { useSession } from '../../session/useSession';
import { sessionText } from '../../text/session';
import { Banner, EmptyState, ErrorState, LoadingState, Row, Screen } from '../../ui';
import { UnlockSheet } from './UnlockSheet';

const text = sessionText.lock;

export function LockScreen({ onContinueOffline }: { onContinueOffline: () => void }): ReactElement {
  const { user, branch } = useSession();
  const online = useOnline();
  const queued = useAppSelector((state) => state.queue.length);
  const { data, error, refetch } = useLive('session.colleagues', { branchId: branch.id });
  const [chosen, setChosen] = useState<Colleague>();

  function body(): ReactElement | ReactElement[] {
    if (!online) {
      const action = { label: text.continueAs(user.name), onPress: onContinueOffline };
      return <EmptyState icon={WifiOff} title={text.offline} detail={text.offlineDetail} action={action} />;
    }
    if (!data) return error ? <ErrorState message={error.message} onRetry={refetch} /> : <LoadingState />;
    return data.users.map((colleague) => (
      <Row
        key={colleague.id}
        icon={UserRound}
        title={colleague.name}
        subtitle={ROLE_NAMES[colleague.role]}
        chevron
        onPress={() => setChosen(colleague)}
      />
    ));
  }

  const banner = queued > 0 && <Banner tone="waiting" title={sessionText.signIn.queueKept(queued)} />;
  return (
    <Screen scroll title={text.title} subtitle={branch.name} banner={banner}>
      {body()}
      {chosen && online && <UnlockSheet colleague={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
