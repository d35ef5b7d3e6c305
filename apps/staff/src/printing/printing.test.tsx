import { localApi, openRestaurant, type Restaurant } from '@garson/backend/testing';
import { newUuid } from '@garson/client';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { serverData } from '../data/serverData';
import { StartedDevice } from '../device/DeviceProvider';
import { type Device, startDevice } from '../device/startDevice';
import { SessionGate } from '../session/SessionGate';
import { UiProvider } from '../ui';
import { PrintBillButton } from './PrintButton';
import { PrinterStatus } from './PrinterStatus';
import { UnprintedTickets } from './UnprintedTickets';
import { UnprintedWatcher } from './UnprintedWatcher';

const PATIENTLY = { timeout: 15_000 };
let r: Restaurant;
let device: Device;

beforeEach(async () => {
  r = await openRestaurant();
});
afterEach(async () => {
  cleanup();
  // Unwatched results are otherwise kept on a timer.
  await act(async () => {});
  device.store.dispatch(serverData.util.resetApiState());
  await r.close();
});

/** The waiter's phone. Its timers run only when `pass` moves the restaurant's clock. */
async function showToWaiter(parts) {
  const timers = new Set();
  const alerts = [];
  const connection = { isOnline: () => true, subscribe: () => () => {}, check() {} };
  device = await startDevice({
    storage: { read: async () => ({}), write: async () => {}, onWriteElsewhere() {}, close() {} },
    vault: { read: async () => null, write: async () => {} },
    clock: { now: () => r.clock.now, after: (_, run) => timers.add(run) && (() => timers.delete(run)) },
    alerter: { prepare: async () => {}, raise: async (alert) => alerts.push(alert) > 0 },
    newId: newUuid,
    createApi: ({ token }) => ({ ...localApi(r.backend, token), connection, serverNow: () => r.clock.now, close() {} }),
    createAuthClient: () => ({ signIn: async () => r.garson.signedIn }),
  });
  await device.session.signIn({});
  render(
    <UiProvider>
      <StartedDevice device={device}>
        <SessionGate>{parts}</SessionGate>
      </StartedDevice>
    </UiProvider>,
  );
  function pass(ms) {
    r.clock.advance(ms);
    act(() => {
      for (const run of [...timers]) if (timers.delete(run)) run();
    });
  }
  return { alerts, pass };
}

async function addPrinter() {
  const { agentId, token } = await r.mudur.call('printAgents.create', { branchId: r.branchId, name: 'Kasa' });
  const setup = {
    name: 'Ocak',
    address: 'tcp://127.0.0.1:9100',
    printsBills: true,
    stationIds: [r.station('Izgara').id],
  };
  const { printerId } = await r.mudur.call('printers.create', { agentId, ...setup });
  const agent = localApi(r.backend, token);
  const poll = async (state) =>
    (await agent.call('agent.poll', { journalId: 'a', states: [{ printerId, state }] })).printers[0].job;
  return { poll, report: (job, outcome) => agent.call('agent.report', { journalId: 'a', ...job, outcome }) };
}

test('with no printer set up, nothing nags', async () => {
  const { billId } = await r.order('T1', 'Adana');
  const { pass } = await showToWaiter(
    <>
      <PrinterStatus />
      <UnprintedTickets />
      <PrintBillButton billId={billId} />
    </>,
  );
  await screen.findByText('Yazıcı tanımlı değil', {}, PATIENTLY);
  pass(120_000);
  expect(screen.queryByText(/çıkmadı|çevrimdışı/)).toBeNull();
  expect(screen.queryByRole('button')).toBeNull();
});

test('after 60 s without a heartbeat, printing a bill says that the printer is offline', async () => {
  await (await addPrinter()).poll('ready');
  const { billId } = await r.order('T1', 'Su');
  const { pass } = await showToWaiter(
    <>
      <PrinterStatus />
      <PrintBillButton billId={billId} />
    </>,
  );
  await screen.findByText('Hazır', {}, PATIENTLY);
  pass(60_000);
  expect(screen.getByText('Yazıcı çevrimdışı')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Hesabı yazdır' }));
  await screen.findByText('Yazıcı çevrimdışı. Fiş sırada bekliyor.', {}, PATIENTLY);
});

test('the waiter is told that a ticket did not print, and why, and can retry it', async () => {
  const printer = await addPrinter();
  await printer.poll('paperOut');
  await r.garson2.call('orders.create', { tableId: r.table('T2').id, lines: r.lines('Pilav') });
  await printer.report(await printer.poll('paperOut'), 'paperOut');
  const { alerts } = await showToWaiter(
    <>
      <UnprintedTickets />
      <UnprintedWatcher />
    </>,
  );
  await screen.findByText('Mutfak fişi çıkmadı', {}, PATIENTLY);

  await act(async () => {
    await r.order('T1', 'Adana');
    await printer.report(await printer.poll('paperOut'), 'paperOut');
  });
  await waitFor(
    () => expect(alerts).toEqual([{ title: 'Mutfak fişi çıkmadı', body: 'T1 · Izgara · Yazdırılamadı: Kâğıt bitti' }]),
    PATIENTLY,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Göster' }));
  fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene: T1 · Izgara' }));
  await waitFor(() => expect(screen.queryByText('T1 · Izgara')).toBeNull(), PATIENTLY);
  expect(await printer.poll('paperOut')).toMatchObject({ attempt: 2 });
});
