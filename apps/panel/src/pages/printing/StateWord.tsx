import { Text } from '@mantine/core';
import type { ReactElement } from 'react';

export function StateWord({
  word,
  detail,
  isBad,
}: {
  word: string;
  detail?: string | undefined;
  isBad: boolean;
}): ReactElement {
  return (
    <Text component="span" display="block" fz={13} fw={600} c={isBad ? 'var(--mantine-color-error)' : undefined}>
      {detail ? `${word}. ${detail}` : word}
    </Text>
  );
}
