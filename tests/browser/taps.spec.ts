import { ApprovalsPage } from './pages/approvals';
import { FloorPage } from './pages/floor';
import { TablePage } from './pages/table';
import { expect, TABLET, test } from './support/fixtures';

/** What the page itself saw of a job. A key or a scroll counts as a tap, so nothing can be reached for free. */
async function tapsFor(floor, job) {
  await expect(floor.tile('T1')).toBeVisible();
  const seen = await floor.page.evaluateHandle(() => {
    const events = [];
    for (const type of ['pointerdown', 'keydown', 'input', 'scroll']) {
      window.addEventListener(type, () => events.push(type), { capture: true });
    }
    return events;
  });
  await job();
  return (await seen.jsonValue()).length;
}

for (const [name, screen] of Object.entries({ phone: {}, tablet: TABLET })) {
  test(`on a ${name}, two items take 4 taps, another round 3, a QR order 2 and exact cash 3`, async ({
    restaurant: r,
    device,
  }) => {
    await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 0 });
    const floor = new FloorPage(await device('kasiyer', screen));
    const totalIs = (total) => expect.poll(async () => (await r.onFloor('T1')).visit?.total).toBe(total);
    const table = new TablePage(floor.page);

    const twoItems = await tapsFor(floor, async () => {
      await floor.open('T1');
      await table.item('Adana').click();
      await table.item('Pilav').click();
      await table.send();
      await totalIs(260_00);
    });
    await table.back();

    const anotherRound = await tapsFor(floor, async () => {
      await floor.open('T1');
      await table.button('Son turu tekrarla').click();
      await table.send();
      await totalIs(520_00);
    });
    await table.back();

    await r.guestOrder('T1', 'Çay');
    const qrOrder = await tapsFor(floor, async () => {
      await floor.open('T1');
      await new ApprovalsPage(floor.page).approve('T1');
      await totalIs(540_00);
    });
    await table.back();

    const exactCash = await tapsFor(floor, async () => {
      await floor.open('T1');
      await table.button('Ödeme al').click();
      await table.button('Ödemeyi onayla').click();
      await expect(floor.tile('T1')).toHaveAccessibleName('T1, Boş');
    });

    expect({ twoItems, anotherRound, qrOrder, exactCash }).toEqual({
      twoItems: 4,
      anotherRound: 3,
      qrOrder: 2,
      exactCash: 3,
    });
    expect((await r.kasiyer.call('shifts.list', { branchId: r.branchId })).own.expectedCash).toBe(540_00);
  });
}
