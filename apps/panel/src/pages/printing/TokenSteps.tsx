import { Code, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { printingText } from '../../text/printing';

const text = printingText.token;

/** One click selects it all, since a page on plain http may not write to the clipboard. */
function CommandLine({ children }: { children: string }): ReactElement {
  return (
    <Code block style={{ userSelect: 'all', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {children}
    </Code>
  );
}

export function TokenSteps({ token, connected }: { token: string; connected: boolean }): ReactElement {
  return (
    <Stack gap="sm">
      <Text>{text.separate}</Text>
      <CommandLine>{`garson-pos print-agent --server ${window.location.origin} --token ${token}`}</CommandLine>
      <Text>{text.together}</Text>
      <CommandLine>{`garson-pos serve --lan --print-agent ${token}`}</CommandLine>
      <Text size="sm" c="dimmed">
        {text.shownOnce}
      </Text>
      <Text role="status" fw={600}>
        {connected ? text.connected : text.waiting}
      </Text>
    </Stack>
  );
}
