import { Alert, Button, Center, Loader } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { commonText as text } from '../text/common';

function Loading(): ReactElement {
  return (
    <Center p={48} role="status" aria-label={text.loading}>
      <Loader />
    </Center>
  );
}

/** What stands in for a query's result while it loads, or after it failed. */
export function Waiting({
  query,
}: {
  query: { data: unknown; error: Error | null; refetch(): unknown };
}): ReactElement | null {
  if (!query.error) return query.data === undefined ? <Loading /> : null;
  return (
    <Alert color="red" icon={<CircleAlert />} title={text.loadFailed}>
      {query.error.message}
      <Button display="block" mt={8} variant="default" onClick={() => query.refetch()}>
        {text.retry}
      </Button>
    </Alert>
  );
}
