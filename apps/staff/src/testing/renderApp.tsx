import { openRestaurant, PASSWORD, type Restaurant, TEST_BUSINESS, type Username } from '@garson/backend/testing';
import { createApi, createAuthClient, newUuid } from '@garson/client';
import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import type { StaffAlert } from '../alerts/alerter';
import { SERVER_KEY } from '../data/serverLink';
import { StartedDevice } from '../device/DeviceProvider';
import { type Device, startDevice } from '../device/startDevice';
import { RootNavigator } from '../navigation/RootNavigator';
import { SessionGate } from '../session/SessionGate';
import { openWatermelonStorage } from '../storage/watermelonStorage';
import { UiProvider } from '../ui';
import { type LocalNetwork, localNetwork } from './localNetwork';
import { openSqliteConnection } from './sqliteConnection';

configure({ asyncUtilTimeout: 15_000 });

// A real backend pushes whenever it likes, as on a device, so these tests wait for what they expect. React's demand
// that every update comes inside act() is for tests that control all updates.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

const closers: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const close of closers.splice(0)) await close();
});

export interface App {
  restaurant: Restaurant;
  device: Device;
  network: LocalNetwork;
  alerts: StaffAlert[];
  /** Writes to the device fail while this is set. */
  diskFull: boolean;
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  pass(ms: number): Promise<void>;
  /** Kills the app wherever it is, and starts it again on the same disk. */
  restart(state?: LocalNetwork['state']): Promise<void>;
}

interface Options {
  /** Sets the scene before the app starts. */
  before?(restaurant: Restaurant): Promise<unknown>;
  /** In place of the navigator. */
  children?: ReactElement;
}

/** The whole app, signed in as `username` if one is given, on the real handlers and real SQLite. */
export async function renderApp(username?: Username, { before, children }: Options = {}): Promise<App> {
  const restaurant = await openRestaurant();
  await before?.(restaurant);
  const disk = openSqliteConnection();
  let secret: string | null = null;
  let kill = async (): Promise<void> => undefined;

  async function start(state: LocalNetwork['state'], signInAs?: Username): Promise<void> {
    const platform = Object.assign(localNetwork(restaurant), { state });
    const storage = await openWatermelonStorage(disk);
    let alive = true;
    const device = await startDevice({
      storage: {
        ...storage,
        write: (writes) => (alive && !app.diskFull ? storage.write(writes) : Promise.reject(new Error('disk full'))),
      },
      vault: {
        read: async () => secret,
        async write(next) {
          secret = next;
        },
      },
      clock: platform,
      alerter: { prepare: async () => undefined, raise: async (alert) => app.alerts.push(alert) > 0 },
      newId: () => newUuid(),
      createApi: (options) => createApi({ ...options, platform }),
      createAuthClient: (baseUrl) => createAuthClient({ baseUrl, platform }),
    });
    Object.assign(app, { device, network: platform });
    if (!device.link.serverUrl) await device.values.set(SERVER_KEY, 'http://kasa.local');
    if (signInAs)
      await device.session.signIn({ businessCode: TEST_BUSINESS.code, username: signInAs, password: PASSWORD });

    render(
      <UiProvider>
        <StartedDevice device={device}>
          <SessionGate>{children ?? <RootNavigator />}</SessionGate>
        </StartedDevice>
      </UiProvider>,
    );
    kill = async () => {
      alive = false;
      platform.state = 'silent';
      await act(async () => device.link.api.close());
      await cleanupAsync();
      await act(async () => device.link.open());
    };
    await act(async () => undefined);
  }

  const app = {
    restaurant,
    alerts: [],
    diskFull: false,
    goOffline: () =>
      act(async () => {
        app.network.state = 'down';
        app.network.dropSockets();
      }),
    goOnline: () =>
      act(async () => {
        app.network.state = 'up';
        app.device.link.check();
      }),
    pass: (ms) => act(() => app.network.pass(ms)),
    async restart(state = 'up') {
      await kill();
      await start(state);
    },
  } as App;

  closers.push(async () => {
    await kill();
    await restaurant.close();
  });
  await start('up', username);
  return app;
}

/** Waits for a control, then presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
