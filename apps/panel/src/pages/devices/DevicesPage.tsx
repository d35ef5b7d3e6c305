import type { ReactElement } from 'react';
import { accountsText } from '../../text/accounts';
import { Page } from '../../ui/Page';
import { ConnectDevices } from './ConnectDevices';
import { SignedInDevices } from './SignedInDevices';

export function DevicesPage(): ReactElement {
  return (
    <Page title={accountsText.devices.title} intro={accountsText.devices.intro}>
      <ConnectDevices />
      <SignedInDevices />
    </Page>
  );
}
