import { expect, test } from 'vitest';
import { run, SLOW, start } from './testing/program';
import { restaurantInFolder, startService } from './testing/service';

test('commands that write beside a busy server fail neither themselves nor an order', SLOW, async () => {
  const r = await restaurantInFolder();
  const server = await start('serve', '--data', r.data);
  const service = startService(r, () => server);
  await service.untilPaid(5);
  const results = await Promise.all([
    run('business', 'create', '--code', 'deniz', '--name', 'Deniz', '--data', r.data),
    run('reset-password', '--code', 'lokanta', '--username', 'garson', '--data', r.data),
  ]);
  await service.finish();

  expect(results, JSON.stringify(results)).toMatchObject([{ code: 0 }, { code: 0 }]);
  expect([...service.troubles].filter((status) => status !== 429)).toEqual([]);
  expect(service.refusals).toEqual([]);
});
