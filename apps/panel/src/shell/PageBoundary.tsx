import { Button, Stack } from '@mantine/core';
import { Component, type ReactNode } from 'react';
import { shellText as text } from '../text/shell';
import { Problem } from '../ui/Problem';

/** Keeps a page's failure to that page. Fetching the charts' code fails without a connection or after an upgrade. */
export class PageBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Stack align="flex-start">
        <Problem error={{ message: text.pageFailed }} />
        <Button onClick={() => location.reload()}>{text.reload}</Button>
      </Stack>
    );
  }
}
