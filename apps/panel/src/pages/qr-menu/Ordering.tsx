import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { CircleCheck, CirclePause } from 'lucide-react';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { qrMenuText } from '../../text/qr-menu';
import { Problem } from '../../ui/Problem';

const text = qrMenuText.ordering;

/** Pauses QR orders in one press, as a swamped kitchen needs. */
export function Ordering({ isOn }: { isOn: boolean }): ReactElement {
  const branchId = useSession().branch.id;
  const update = useCommand('branches.update');
  return (
    <div data-screen-only>
      <Stack gap={8}>
        <Alert
          role="status"
          color={isOn ? 'green' : 'orange'}
          icon={isOn ? <CircleCheck /> : <CirclePause />}
          title={isOn ? text.on : text.off}
        >
          <Group justify="space-between" gap={8}>
            <Text>{isOn ? text.onDetail : text.offDetail}</Text>
            <Button
              variant="default"
              loading={update.isPending}
              onClick={() => update.mutate({ branchId, qrOrdering: !isOn })}
            >
              {isOn ? text.pause : text.resume}
            </Button>
          </Group>
        </Alert>
        <Problem error={update.error} />
      </Stack>
    </div>
  );
}
