import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  intro?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, intro, actions, children }: Props): ReactElement {
  return (
    <Stack gap={24}>
      <Stack gap={4} data-screen-only>
        <Group justify="space-between" gap={8} mih={44}>
          <Title order={1}>{title}</Title>
          {actions && <Group gap={8}>{actions}</Group>}
        </Group>
        {intro && <Text c="dimmed">{intro}</Text>}
      </Stack>
      {children}
    </Stack>
  );
}
