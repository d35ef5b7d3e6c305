import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const app = fileURLToPath(new URL('..', import.meta.url));
const require = createRequire(import.meta.url);
const scratch = mkdtempSync(join(tmpdir(), 'garson-prebuild-'));
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const run = (script, ...args) =>
  promisify(execFile)(process.execPath, [require.resolve(script), ...args], { cwd: scratch, env });
const generated = (path) => readFileSync(join(scratch, path), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

beforeAll(async () => {
  for (const entry of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(app, entry), join(scratch, entry), { recursive: true });
  }
  symlinkSync(join(app, '../../node_modules'), join(scratch, 'node_modules'), 'junction');
  await run('expo/bin/cli', 'prebuild', '--no-install');
}, 180_000);

afterAll(() => rmSync(scratch, { recursive: true }));

test('Android asks for the network, notifications and vibration, and nothing else', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(all(manifest, /<uses-permission android:name="([\w.]+)"(?![^>]*tools:node="remove")/g)).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});

test('Android reaches a server on plain http, opens connect links, and makes no backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:usesCleartextTraffic="true"');
  expect(manifest).toContain('android:scheme="garsonpos"');
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS asks only for the local network, in Turkish, and allows plain http only there', () => {
  const plist = generated('ios/GarsonPOS/Info.plist');
  expect(all(plist, /<key>(\w+UsageDescription)<\/key>/g)).toEqual(['NSLocalNetworkUsageDescription']);
  expect(plist).toMatch(/NSLocalNetworkUsageDescription<\/key>\s*<string>Siparişleri/);
  expect(plist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/);
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(plist).toContain('<string>garsonpos</string>');
});

test('iOS declares the data that is linked to the user, and no tracking', () => {
  const privacy = generated('ios/GarsonPOS/PrivacyInfo.xcprivacy');
  expect(all(privacy, /NSPrivacyCollectedDataType<\/key>\s*<string>NSPrivacyCollectedDataType(\w+)/g)).toEqual([
    'Name',
    'OtherUserContactInfo',
    'OtherUserContent',
    'UserID',
    'DeviceID',
    'ProductInteraction',
  ]);
  expect(new Set(all(privacy, /Linked<\/key>\s*<(\w+)/g))).toEqual(new Set(['true']));
  expect(new Set(all(privacy, /Tracking<\/key>\s*<(\w+)/g))).toEqual(new Set(['false']));
});

test.each(['android', 'ios'])("WatermelonDB's native code is not linked on %s", async (platform) => {
  const { stdout } = await run('expo/bin/autolinking', 'react-native-config', '--platform', platform, '--json');
  const linked = Object.keys(JSON.parse(stdout).dependencies);
  expect(linked).toContain('react-native-screens');
  expect(linked.filter((name) => name.startsWith('@nozbe/'))).toEqual([]);
});
