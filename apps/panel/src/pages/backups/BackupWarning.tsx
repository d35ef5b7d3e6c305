import { Alert, Button } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useRoute } from 'wouter';
import { backupsText as text } from '../../text/backups';
import { troubleWith, useBackupStatus } from './useBackupStatus';

const PAGE = '/yedekler';

/** Shown above every other page, since nobody opens the backups page to see whether all is well. */
export function BackupWarning(): ReactElement | null {
  const { data: status } = useBackupStatus();
  const [isOnPage] = useRoute(PAGE);
  const trouble = status && troubleWith(status);
  if (!trouble || isOnPage) return null;
  return (
    <Alert color="red" icon={<TriangleAlert />} title={text.states[status.state]} data-screen-only>
      {trouble}
      <Button component={Link} href={PAGE} display="block" w="fit-content" mt={8} variant="default">
        {text.show}
      </Button>
    </Alert>
  );
}
