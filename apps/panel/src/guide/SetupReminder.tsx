import { Alert, Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { useLive } from '../data/useLive';
import { useSession } from '../session/useSession';
import { guideText as text } from '../text/guide';

/** Leads back to the guide for as long as the branch cannot take an order. */
export function SetupReminder(): ReactElement | null {
  const { data } = useLive('setup.progress', { branchId: useSession().branch.id });
  if (!data || (data.hasTables && data.hasMenu)) return null;
  return (
    <Alert role="note" data-screen-only>
      <Group justify="space-between">
        <Text>{data.hasTables ? text.noMenu : text.noTables}</Text>
        <Button component={Link} href="/kurulum">
          {text.resume}
        </Button>
      </Group>
    </Alert>
  );
}
