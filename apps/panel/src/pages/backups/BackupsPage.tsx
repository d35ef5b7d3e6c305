import { type BackupState, formatDateTime } from '@garson/domain';
import { Alert, Text } from '@mantine/core';
import { CircleCheck, Database, Hourglass, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Ledger, Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { backupsText as text } from '../../text/backups';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Waiting } from '../../ui/Waiting';
import { type BackupStatus, troubleWith, useBackupStatus } from './useBackupStatus';

const LOOKS: Record<BackupState, { color: string; Icon: LucideIcon }> = {
  ok: { color: 'green', Icon: CircleCheck },
  pending: { color: 'blue', Icon: Hourglass },
  stale: { color: 'red', Icon: TriangleAlert },
  failed: { color: 'red', Icon: TriangleAlert },
  external: { color: 'blue', Icon: Database },
};

export function BackupsPage(): ReactElement {
  const status = useBackupStatus();
  return (
    <Page title={text.title}>
      <Waiting query={status} />
      {status.data && <Backups status={status.data} />}
    </Page>
  );
}

function Backups({ status }: { status: BackupStatus }): ReactElement {
  const { state, lastBackupAt, backups } = status;
  const { color, Icon } = LOOKS[state];
  const { utcOffsetMinutes } = useSession().business;
  const when = (at: number): string => formatDateTime(at, utcOffsetMinutes);
  const heading = { color, icon: <Icon />, title: text.states[state], role: 'status' };
  if (state === 'external') return <Alert {...heading}>{text.external}</Alert>;

  return (
    <>
      <Alert {...heading}>
        {troubleWith(status) ?? text.hourly}
        <Text fw={600} mt={4}>
          {lastBackupAt === null ? text.never : text.last(when(lastBackupAt))}
        </Text>
      </Alert>
      <Ledger
        title={text.copies}
        rows={backups}
        shownAtFirst={6}
        columns={[
          { title: text.takenAt, cell: ({ takenAt }) => when(takenAt) },
          { title: text.reason, cell: ({ reason }) => text.reasons[reason] },
          { title: text.size, isFigure: true, cell: ({ bytes }) => text.megabytes(bytes) },
        ]}
      />
      <Sheet title={text.advice}>
        <Row title={text.elsewhere} detail={text.elsewhereDetail} />
        <Row title={text.restore} detail={text.restoreDetail} />
      </Sheet>
    </>
  );
}
