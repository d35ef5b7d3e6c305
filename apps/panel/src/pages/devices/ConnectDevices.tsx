import { connectLink, isLoopback } from '@garson/client';
import { Anchor, Group, List, SegmentedControl, Stack, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useRead } from '../../data/useRead';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { accountsText } from '../../text/accounts';
import { LoopbackAlert } from '../../ui/LoopbackAlert';
import { QrCode } from '../../ui/QrCode';
import { ToType } from '../../ui/ToType';
import { Waiting } from '../../ui/Waiting';

const text = accountsText.connect;
const WAYS = ['browser', 'app'] as const;

/** How to get a phone or tablet to this server, or why none can reach it yet. */
export function ConnectDevices(): ReactElement {
  const query = useRead('devices.address', {});
  if (!query.data) return <Waiting query={query} />;
  // Behind a proxy that it was not told of, the server knows only its loopback address, and this page knows better.
  const url = [query.data.url, location.origin].find((address) => !isLoopback(address));
  return url ? <Steps url={url} /> : <LoopbackOnly />;
}

/** One code at a time, because a camera that sees two takes either. */
function Steps({ url }: { url: string }): ReactElement {
  const { business } = useSession();
  const [way, setWay] = useState<(typeof WAYS)[number]>('browser');
  return (
    <Sheet title={text.title}>
      <Group p={16} gap={24} justify="center" align="flex-start">
        <Stack flex="1 1 280px">
          <SegmentedControl
            aria-label={text.way}
            maw={360}
            data={WAYS.map((value) => ({ value, label: text.ways[value] }))}
            value={way}
            onChange={setWay}
          />
          <List type="ordered" spacing={12}>
            <List.Item>{text.network}</List.Item>
            <List.Item>
              {text.scan[way]}
              <ToType>{url}</ToType>
            </List.Item>
            <List.Item>
              {text.signIn}
              <ToType>{business.code}</ToType>
            </List.Item>
          </List>
        </Stack>
        <QrCode size={232} label={text.code[way]} value={way === 'app' ? connectLink(url) : url} />
      </Group>
    </Sheet>
  );
}

function LoopbackOnly(): ReactElement {
  return (
    <LoopbackAlert title={text.loopbackTitle}>
      <Text>{text.afterRestart}</Text>
      <Anchor href="/" target="_blank" underline="always" py={8}>
        {text.tryHere}
      </Anchor>
    </LoopbackAlert>
  );
}
