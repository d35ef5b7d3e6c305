import { Code } from '@mantine/core';
import type { ReactElement } from 'react';

/** One click selects it all, since a page on plain http may not write to the clipboard. */
export function ToType({ children }: { children: string }): ReactElement {
  return (
    <Code
      fz="md"
      fw={600}
      display="block"
      w="fit-content"
      mt={4}
      style={{ userSelect: 'all', overflowWrap: 'anywhere' }}
    >
      {children}
    </Code>
  );
}
