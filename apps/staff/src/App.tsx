import type { ReactElement } from 'react';
import { DeviceProvider } from './device/DeviceProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionGate } from './session/SessionGate';
import { UiProvider } from './ui';

export function App(): ReactElement {
  return (
    <UiProvider>
      <DeviceProvider>
        <SessionGate>
          <RootNavigator />
        </SessionGate>
      </DeviceProvider>
    </UiProvider>
  );
}
