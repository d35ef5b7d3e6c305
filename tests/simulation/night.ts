import { createHash } from 'node:crypto';
import { audit } from './audit/audit';
import { readBooks } from './audit/books';
import { type Entry, Ledger } from './audit/ledger';
import { watchRearranging } from './audit/rearranging';
import { checkConverged } from './convergence';
import { reactivateStaff, setUpRestaurant, signInOwner } from './restaurant';
import { Service } from './service';
import { LONGEST_FLIGHT_MS } from './world/link';
import { type Probe, Server } from './world/server';
import { CALM, createWorld, drawWeather, takeOverTimers, type World } from './world/world';

const LAST_COMMANDS = 4;

/** One runs through midnight, and one through the turn of the business day. */
const RUSHES = ['08T19:00:00', '08T21:00:00', '08T23:59:50', '09T04:59:45', '09T12:00:00'].map((time) =>
  Date.parse(`2027-01-${time}+03:00`),
);

const HOUR_MS = 3_600_000;
/** Long enough for the slowest message to arrive, and for the outbox's longest rest to end after it. */
const HEALING_MS = LONGEST_FLIGHT_MS + 65_000;
/** Long enough for a command that needs a manager's PIN, and for a device that it signs out to come back. */
const SETTLING_MS = 15_000;

interface NightOptions {
  commands?: number;
  /** Lets a test break the server on purpose. */
  plantFault?: Probe | undefined;
}

interface Night {
  /** Every command that somebody asked for, with its answer. */
  entries: Entry[];
  /** A hash of the entries, the stored rows and the time that it all took. */
  fingerprint: string;
}

async function story(world: World, server: Server, commands: number): Promise<Night> {
  const { random, timeline } = world;
  timeline.after(HOUR_MS, () => timeline.fail(new Error('The night does not end: nobody can get anything done')));
  await server.install();
  const restaurant = await setUpRestaurant(server.backend, random);
  const ledger = new Ledger(() => timeline.now());
  const service = new Service({ world, server, ledger, restaurant });

  world.weather = drawWeather(random);
  for (const [index, startsAt] of RUSHES.entries()) {
    timeline.skipTo(startsAt);
    await service.rush((commands * (index + 1)) / RUSHES.length);
  }

  world.weather = CALM;
  server.start();
  for (const { link } of service.devices) link.cut(0);
  const owner = await signInOwner(server.backend, restaurant);
  const convergeWithin = async (ms: number): Promise<void> => {
    do await timeline.sleep(ms);
    while (await reactivateStaff(owner, random));
    await checkConverged(service.devices, server.backend);
  };
  await convergeWithin(HEALING_MS);

  // Any later change would hide a screen that missed one, so the last commands come one at a time.
  for (let left = LAST_COMMANDS; left > 0; left--) {
    service.someoneActs();
    await convergeWithin(SETTLING_MS);
  }
  // Some results change with time alone.
  timeline.skipTo(timeline.now() + 7 * HOUR_MS);
  await convergeWithin(SETTLING_MS);

  const books = await readBooks(server.database.db);
  await audit(books, ledger, owner, restaurant.branchId);

  const entries = ledger.all();
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([entries, books, timeline.elapsed()]))
    .digest('hex');
  return { entries, fingerprint };
}

/** Plays and audits the night that this seed stands for. */
export async function playNight(seed: number, options: NightOptions = {}): Promise<Night> {
  const { commands = 500, plantFault = () => undefined } = options;
  const world = createWorld(seed);
  const server = new Server(world, [plantFault, watchRearranging]);
  const restoreTimers = takeOverTimers(world);
  try {
    return await world.timeline.play(story(world, server, commands));
  } catch (cause) {
    const replay = `GARSON_SEED=${seed} npx vitest run tests/simulation/replay`;
    throw new Error(`Seed ${seed} failed. Replay it with: ${replay}\n${cause instanceof Error && cause.message}`, {
      cause,
    });
  } finally {
    restoreTimers();
    await server.database.close();
  }
}
