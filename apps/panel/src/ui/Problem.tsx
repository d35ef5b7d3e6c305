import { Alert } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';

/** Why a command failed. Refusals and lost answers both carry a Turkish message. */
export function Problem({ error }: { error: { message: string } | null | undefined }): ReactElement | null {
  return error ? (
    <Alert color="red" icon={<CircleAlert />}>
      {error.message}
    </Alert>
  ) : null;
}
