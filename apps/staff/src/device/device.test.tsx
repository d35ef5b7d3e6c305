import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { useQuery } from '../data/useQuery';
import { useSession } from '../session/useSession';
import { press, renderApp, type } from '../testing/renderApp';
import { Text } from '../ui';

/** Stands in for the system, and holds what the app has asked of it. */
const mockSystem = { awake: false, orientation: 'any' };
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => Object.assign(mockSystem, { awake: true }),
  deactivateKeepAwake: async () => Object.assign(mockSystem, { awake: false }),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape' },
  lockAsync: async (orientation) => Object.assign(mockSystem, { orientation }),
  unlockAsync: async () => Object.assign(mockSystem, { orientation: 'any' }),
}));

test.each([
  ['tablet', { width: 800, height: 1280 }, 'landscape'],
  ['phone', { width: 390, height: 844 }, 'any'],
])('the kitchen display holds a %s only while it is in front', async (_, size, orientation) => {
  Dimensions.set({ screen: { ...Dimensions.get('screen'), ...size }, window: Dimensions.get('window') });
  await renderApp('mutfak');
  await press(/Izgara/, 'radio');
  await waitFor(() => expect(mockSystem).toEqual({ awake: true, orientation }));
  await press('Ayarlar');
  await waitFor(() => expect(mockSystem).toEqual({ awake: false, orientation: 'any' }));
});

test('a screen that was read once is read again on returning from the background', async () => {
  function OrderCount() {
    const { data } = useQuery('reports.daily', { branchId: useSession().branch.id });
    return <Text>{`${data?.orderCount} sipariş`}</Text>;
  }
  const { restaurant } = await renderApp('mudur', { children: <OrderCount /> });
  await screen.findByText('0 sipariş');
  const { billId } = await restaurant.order('T1', 'Çay');
  await restaurant.kasiyer.call('bills.pay', { billId, method: 'card', amount: 20_00 });

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.calls.findLast(([event]) => event === 'change');
  await act(async () => onChange('active'));
  await screen.findByText('1 sipariş');
});

test('the server’s address is changed from the sign-in screen, and outlives a restart', async () => {
  const app = await renderApp();
  await press('Sunucu adresini değiştir');
  await type('Sunucu adresi', 'kasa bilgisayarı');
  await press('Kaydet');
  await screen.findByText(/Bu bir adres değil/);
  await type('Sunucu adresi', '192.168.1.20:3000');
  await press('Kaydet');
  await screen.findByText('Sunucu: http://192.168.1.20:3000');
  await app.device.values.set('written', true);
  await app.restart();
  await screen.findByText('Sunucu: http://192.168.1.20:3000');
});
