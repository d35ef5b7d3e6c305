import type { Colleague, Visit } from '@garson/contract';
import { can, ROLE_NAMES } from '@garson/domain';
import type { ReactElement } from 'react';
import { useCommand } from '../../../data/useCommand';
import { useLive } from '../../../data/useLive';
import { useSession } from '../../../session/useSession';
import { tableText } from '../../../text/table';
import { Banner, ChoiceRow, ErrorState, LoadingState, Sheet, useToast } from '../../../ui';

export function HandOverSheet({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactElement {
  const colleagues = useLive('session.colleagues', { branchId: useSession().branch.id });
  const update = useCommand('visits.update');
  const toast = useToast();

  const handTo = async ({ id, name }: Colleague): Promise<void> => {
    if (!(await update.run({ visitId: visit.id, waiterId: id }))) return;
    onClose();
    toast({ message: tableText.handOver.done(name) });
  };

  return (
    <Sheet title={tableText.handOver.title} subtitle={visit.label} onClose={onClose}>
      {update.error && <Banner title={update.error.message} />}
      {colleagues.isLoading && <LoadingState />}
      {colleagues.error && <ErrorState message={colleagues.error.message} onRetry={colleagues.refetch} />}
      {colleagues.data?.users
        .filter(({ role }) => can(role, 'serve'))
        .map((colleague) => (
          <ChoiceRow
            key={colleague.id}
            title={colleague.name}
            subtitle={ROLE_NAMES[colleague.role]}
            checked={colleague.id === visit.waiter?.id}
            disabled={update.pending}
            onPress={() => void handTo(colleague)}
          />
        ))}
    </Sheet>
  );
}
