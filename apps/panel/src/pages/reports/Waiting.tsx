import { Alert, Button, Center, Loader } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { reportsText as text } from '../../text/reports';

/** What stands in for a query's result while it loads, or after it failed. */
export function Waiting({
  query,
}: {
  query: { isLoading: boolean; error: Error | null; refetch(): unknown };
}): ReactElement | null {
  if (query.isLoading) {
    return (
      <Center p={48} role="status" aria-label={text.loading}>
        <Loader />
      </Center>
    );
  }
  return (
    query.error && (
      <Alert color="red" icon={<CircleAlert />} title={text.loadFailed}>
        {query.error.message}
        <Button display="block" mt={8} variant="default" onClick={() => query.refetch()}>
          {text.retry}
        </Button>
      </Alert>
    )
  );
}
