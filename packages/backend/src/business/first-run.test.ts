import { expect, onTestFinished, test } from 'vitest';
import { addRestaurant, localApi, openBackend } from '../testing';
import { issueSetupToken } from './first-run';

const FOUNDING = {
  businessName: 'Deniz Lokantası',
  businessCode: 'Deniz',
  ownerName: 'Deniz Kaya',
  username: 'deniz',
  password: 'balık-ekmek',
};

async function emptyInstall() {
  const { backend, db, close } = await openBackend();
  onTestFinished(close);
  const nobody = localApi(backend);
  return {
    backend,
    db,
    nobody,
    start: () => issueSetupToken(backend.core),
    check: async (setupToken) => (await nobody.call('setup.check', { setupToken })).state,
    claim: (setupToken, fields = {}) => nobody.call('setup.claim', { setupToken, ...FOUNDING, ...fields }),
  };
}

const FORBIDDEN = { code: 'forbidden' };

test('the link makes one business with an owner and a kitchen, and is useless afterwards', async () => {
  const install = await emptyInstall();
  const token = await install.start();
  expect(JSON.stringify(await install.db.selectFrom('installation').selectAll().execute())).not.toContain(token);
  await install.claim(token);

  const signedIn = await install.nobody.call('session.signIn', FOUNDING);
  expect(signedIn).toMatchObject({ user: { role: 'owner' }, business: { code: 'deniz', timezone: 'Europe/Istanbul' } });
  const menu = await localApi(install.backend, signedIn.token).call('menu.get', { branchId: signedIn.branches[0].id });
  expect(menu.stations).toMatchObject([{ name: 'Mutfak', hasScreen: true }]);

  await expect(install.claim(token, { businessCode: 'ikinci' })).rejects.toMatchObject(FORBIDDEN);
  expect([await install.check(token), await install.start()]).toEqual(['claimed', undefined]);
});

test('only the latest start’s link claims the install', async () => {
  const install = await emptyInstall();
  await expect(install.claim('')).rejects.toMatchObject(FORBIDDEN);
  const [first, second] = [await install.start(), await install.start()];
  const { setupTokenHash } = await install.db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  for (const guess of ['', first, setupTokenHash]) await expect(install.claim(guess)).rejects.toMatchObject(FORBIDDEN);
  expect([await install.check(first), await install.check(second)]).toEqual(['stale', 'open']);
});

test('of several claims at once, one wins', async () => {
  const install = await emptyInstall();
  const token = await install.start();
  const claims = ['bir', 'iki', 'uc'].map((businessCode) => install.claim(token, { businessCode }));
  const outcomes = (await Promise.allSettled(claims)).map((outcome) => outcome.reason?.code ?? 'won');
  expect(outcomes.sort()).toEqual(['forbidden', 'forbidden', 'won']);
  expect(await install.db.selectFrom('businesses').select('id').execute()).toHaveLength(1);
});

test('a mistake in the form does not spend the link', async () => {
  const install = await emptyInstall();
  const token = await install.start();
  await expect(install.claim(token, { password: '1234' })).rejects.toThrow('Şifre en az 8 karakter olmalı.');
  await expect(install.claim(token, { businessCode: 'deniz lokantası' })).rejects.toThrow('yalnızca harf');
  expect(await install.check(token)).toBe('open');
});

test('a business created from the command line ends the link', async () => {
  const install = await emptyInstall();
  const token = await install.start();
  await addRestaurant(install.backend);
  await expect(install.claim(token)).rejects.toMatchObject(FORBIDDEN);
});
