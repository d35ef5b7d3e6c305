import { can } from '@garson/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useLive } from '../data/useLive';
import { useOfflineReason } from '../data/useOfflineReason';
import { useSession } from '../session/useSession';
import { approvalText as text } from '../text/approval';
import { NotLoaded } from '../till/NotLoaded';
import { Button, Chip, EmptyState, Sheet, Stack, Text } from '../ui';
import { PinPad } from '../ui/PinPad';

export interface Approval {
  userId: string;
  pin: string;
}

interface Props {
  subject: string;
  cause: string;
  pending: boolean;
  error: string | undefined;
  onApprove: (approval: Approval) => void;
  onClose: () => void;
}

export function ApprovalSheet({ subject, cause, pending, error, onApprove, onClose }: Props): ReactElement {
  const offline = useOfflineReason();
  const colleagues = useLive('session.colleagues', { branchId: useSession().branch.id });
  const managers = colleagues.data?.users.filter(({ role, hasPin }) => hasPin && can(role, 'manage')) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const [pin, setPin] = useState('');
  const [missing, setMissing] = useState<string>();
  const userId = managers.length === 1 ? managers[0]?.id : chosenId;

  const approve = (): void => {
    if (pending) return;
    if (!userId || !pin) {
      setMissing(userId ? text.enterPin : text.chooseManager);
      return;
    }
    setMissing(undefined);
    setPin('');
    onApprove({ userId, pin });
  };

  return (
    <Sheet
      padded
      title={text.title}
      subtitle={cause}
      onClose={onClose}
      footer={
        managers.length > 0 && (
          <Button large label={text.approve} busy={pending} disabledReason={offline} onPress={approve} />
        )
      }
    >
      {!colleagues.data && <NotLoaded remote={colleagues} />}
      {colleagues.data && managers.length === 0 && (
        <EmptyState icon={KeyRound} title={text.nobody} detail={text.nobodyDetail} />
      )}
      {managers.length > 0 && (
        <>
          <Text bold numberOfLines={2}>
            {subject}
          </Text>
          <Stack row wrap gap="sm" role="radiogroup" aria-label={text.who}>
            {managers.map(({ id, name }) => (
              <Chip key={id} label={name} selected={id === userId} onPress={() => setChosenId(id)} />
            ))}
          </Stack>
          {/* A new key hands the focus back to the PIN, for a hardware keyboard. */}
          <PinPad
            key={userId}
            label={text.pin}
            value={pin}
            error={missing ?? error}
            onChange={setPin}
            onSubmit={approve}
          />
        </>
      )}
    </Sheet>
  );
}
