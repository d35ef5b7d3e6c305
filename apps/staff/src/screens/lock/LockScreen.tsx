import type { Colleague } from '@garson/contract';
import { can, ROLE_NAMES } from '@garson/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useLive } from '../../data/useLive';
import { useOfflineReason } from '../../data/useOfflineReason';
import { useAppSelector } from '../../device/store';
import { useSession } from '../../session/useSession';
import { sessionText } from '../../text/session';
import { Banner, LoadingState, Row, Screen } from '../../ui';
import { UnlockSheet } from './UnlockSheet';

const text = sessionText.lock;

export function LockScreen(): ReactElement {
  const { user, branch } = useSession();
  const offline = useOfflineReason();
  const queued = useAppSelector((state) => state.queue.length);
  const notice = useAppSelector((state) => state.session.lockNotice);
  const { data, isLoading } = useLive('session.colleagues', { branchId: branch.id });
  const [chosen, setChosen] = useState<Colleague>();
  // A device that has never had the list still knows its last user.
  const colleagues = data?.users ?? [{ ...user, hasPin: true }];

  const banners = (
    <>
      {offline && <Banner tone="waiting" icon={WifiOff} title={text.offline} detail={text.offlineDetail} />}
      {notice && <Banner title={notice.title} detail={notice.body} />}
      {queued > 0 && <Banner tone="waiting" title={sessionText.signIn.queueKept(queued)} />}
    </>
  );
  return (
    <Screen scroll title={text.title} subtitle={branch.name} banner={banners}>
      {isLoading ? (
        <LoadingState />
      ) : (
        colleagues.map((colleague) => (
          <Row
            key={colleague.id}
            icon={UserRound}
            title={colleague.name}
            subtitle={ROLE_NAMES[colleague.role]}
            disabledReason={can(colleague.role, 'serve') ? undefined : offline}
            chevron
            onPress={() => setChosen(colleague)}
          />
        ))
      )}
      {chosen && <UnlockSheet colleague={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}
