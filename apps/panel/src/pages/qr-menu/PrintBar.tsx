import { Button, Group, Text } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';

export function PrintBar({ hint, label, onPrint }: { hint: string; label: string; onPrint(): void }): ReactElement {
  return (
    <div data-screen-only>
      <Group justify="space-between" mb={16}>
        <Text c="dimmed" flex="1 1 280px" style={{ overflowWrap: 'anywhere' }}>
          {hint}
        </Text>
        <Button leftSection={<Printer size={20} />} onClick={onPrint}>
          {label}
        </Button>
      </Group>
    </div>
  );
}
