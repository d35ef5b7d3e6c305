import { expect, TABLET, test } from './support/fixtures';
import { guestMenu } from './sweep/guest';
import { faultsOn } from './sweep/inspect';
import { panelPages } from './sweep/panel';
import { setScene } from './sweep/scene';
import { STAFF_TOURS, twoPanes } from './sweep/staff';
import { Tour } from './sweep/tour';

const SMALL_PHONE = { viewport: { width: 360, height: 740 } };

const inspecting = (page) => new Tour(page, async (name) => expect.soft(await faultsOn(page), name).toEqual([]));

for (const { title, username, walk, before } of STAFF_TOURS) {
  test(`the app’s screens for ${title} are accessible, Turkish, and fit 360 points`, async ({ restaurant, device }) => {
    await setScene(restaurant);
    await before?.(restaurant);
    await walk(inspecting(await device(username, SMALL_PHONE)));
  });
}

test('a tablet’s two-pane screens are accessible and Turkish', async ({ restaurant, device }) => {
  await setScene(restaurant);
  await twoPanes(inspecting(await device('mudur', TABLET)));
});

test('the guest menu is accessible, Turkish, and fits 360 points', async ({ restaurant, guest }) => {
  await setScene(restaurant);
  const phone = await guest('T1', SMALL_PHONE);
  await guestMenu(inspecting(phone.page), phone);
});

test('every page of the panel is accessible, Turkish, and fits 360 points', async ({ restaurant, server, page }) => {
  test.slow();
  await setScene(restaurant);
  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.goto(`${server.url}/panel/`);
  await panelPages(inspecting(page));
});

test('the sweep notices a nameless button, faint text in the dark, English and a cut-off row', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE.viewport);
  await page.setContent(`<html lang="tr"><title>Deneme</title><body style="overflow: hidden">
    <style>@media (prefers-color-scheme: dark) { p { color: #eee } }</style>
    <button></button><p style="width: 400px">Sipariş failed</p>`);
  expect(await faultsOn(page)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^button-name/),
      'too wide: <p> Sipariş failed',
      'English: failed',
      expect.stringMatching(/^dark color-contrast/),
    ]),
  );
});
