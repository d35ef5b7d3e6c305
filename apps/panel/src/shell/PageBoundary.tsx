import { Button, Stack } from '@mantine/core';
import { Component, type ReactNode, Suspense } from 'react';
import { shellText as text } from '../text/shell';
import { Problem } from '../ui/Problem';
import { Loading } from '../ui/Waiting';

/** A page's code is fetched when it is opened, which fails without a connection or after an upgrade. */
export class PageBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Stack align="flex-start">
        <Problem error={{ message: text.pageFailed }} />
        <Button onClick={() => location.reload()}>{text.reload}</Button>
      </Stack>
    );
  }
}
