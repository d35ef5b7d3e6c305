import { expect, test } from 'vitest';
import { connectLink, isLoopback, parseConnectLink, parseServerAddress } from './server-address';

test.each([
  [' 192.168.1.20:3000 ', 'http://192.168.1.20:3000'],
  ['kasa.local', 'http://kasa.local'],
  ['POS.Lokanta.com', 'https://pos.lokanta.com'],
  ['http://pos.lokanta.com/panel/?a=1', 'http://pos.lokanta.com'],
  ['[fd00::1]:3000', 'http://[fd00::1]:3000'],
])('%s is the server %s', (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});

test.each(['', 'iki kelime', 'ftp://kasa', 'javascript:alert(1)', 'https://lokanta.com@other.test', 'kasa:99999'])(
  '"%s" is no address',
  (typed) => expect(parseServerAddress(typed)).toBeUndefined(),
);

test('a connect link gives back its server, and any other link nothing', () => {
  expect(parseConnectLink(connectLink('http://192.168.1.20:3000'))).toBe('http://192.168.1.20:3000');
  expect(parseConnectLink('garsonpos://connect?server=%E0%A4%A')).toBeUndefined();
  expect(parseConnectLink('garsonpos://other?server=kasa')).toBeUndefined();
});

test('only an address that no other device can reach is loopback', () => {
  const own = ['http://127.0.0.1:3000', 'http://localhost', 'http://[::1]:3000/panel/'];
  const shared = ['http://192.168.1.20:3000', 'https://localhost.example.com', 'https://127.example.com'];
  expect([...own, ...shared].filter(isLoopback)).toEqual(own);
});
