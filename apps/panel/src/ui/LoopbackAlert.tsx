import { Alert, Stack, Text } from '@mantine/core';
import { WifiOff } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { accountsText } from '../text/accounts';
import { ToType } from './ToType';

const text = accountsText.connect;

/** No phone can reach a server that listens on loopback only. This says how to open it to the network. */
export function LoopbackAlert({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Alert color="orange" icon={<WifiOff />} title={title}>
      <Stack gap={12}>
        <Text>{text.loopback}</Text>
        <div>
          <ToType>{text.installedCommand}</ToType>
          <Text mt={4}>{text.or}</Text>
          <ToType>{text.checkoutCommand}</ToType>
        </div>
        {children}
      </Stack>
    </Alert>
  );
}
