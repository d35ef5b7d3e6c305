import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { commonText } from '../text/common';
import { deviceText } from '../text/device';
import { ErrorState, Screen } from '../ui';
import { DeviceContext } from './deviceContext';
import { host } from './host';
import { standardServices } from './standardServices';
import { type Device, startDevice } from './startDevice';

/** Opens the device's storage, then shows the app. */
export function DeviceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [device, setDevice] = useState<Device | 'starting' | 'failed'>('starting');

  useEffect(() => {
    if (device !== 'starting') return;
    standardServices()
      .then(startDevice)
      .then(setDevice, (error) => {
        console.error(error);
        setDevice('failed');
      });
  }, [device]);

  if (device === 'starting') return null;
  if (device !== 'failed') return <StartedDevice device={device}>{children}</StartedDevice>;
  return (
    <Screen title={commonText.appName}>
      <ErrorState message={deviceText.storageFailed} onRetry={() => setDevice('starting')} />
    </Screen>
  );
}

export function StartedDevice({ device, children }: { device: Device; children: ReactNode }): ReactElement {
  useEffect(() => host.onWake(() => device.link.wake()), [device]);
  return (
    <DeviceContext value={device}>
      <Provider store={device.store}>{children}</Provider>
    </DeviceContext>
  );
}
