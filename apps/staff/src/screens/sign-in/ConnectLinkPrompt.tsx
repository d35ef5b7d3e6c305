import { parseConnectLink } from '@garson/client';
import { type ReactElement, useEffect, useState } from 'react';
import { useDevice } from '../../device/deviceContext';
import { host } from '../../device/host';
import { useAppSelector } from '../../device/store';
import { useQueueBlock } from '../../outbox/useQueueBlock';
import { commonText } from '../../text/common';
import { sessionText } from '../../text/session';
import { Button, Sheet, Text } from '../../ui';

const text = sessionText.server;

/** Anyone can print a QR code, so a link never changes the server without asking. */
export function ConnectLinkPrompt(): ReactElement | null {
  const { session, link } = useDevice();
  const signedIn = useAppSelector((state) => state.session.current !== null);
  const blocked = useQueueBlock();
  const [offered, setOffered] = useState<string>();

  useEffect(
    () =>
      host.onLink((opened) => {
        const serverUrl = parseConnectLink(opened);
        if (serverUrl && serverUrl !== link.serverUrl) setOffered(serverUrl);
      }),
    [link],
  );

  if (!offered) return null;
  const close = (): void => setOffered(undefined);
  const footer = (
    <>
      <Button
        large
        label={text.connect}
        disabledReason={blocked}
        onPress={() => session.switchServer(offered).then(close)}
      />
      <Button kind="quiet" label={commonText.cancel} onPress={close} />
    </>
  );
  return (
    <Sheet padded title={text.linkTitle} onClose={close} footer={footer}>
      <Text variant="title">{offered}</Text>
      <Text>{signedIn ? `${text.linkWarning} ${text.linkSignsOut}` : text.linkWarning}</Text>
    </Sheet>
  );
}
