import { type CommandName, operations } from '@garson/contract';
import { businessDay } from './audit/arithmetic';
import type { Device, Surroundings } from './devices/device';
import { GuestPhone } from './devices/guest-phone';
import { StaffDevice } from './devices/staff-device';
import { PLAYS } from './plays';
import type { Play } from './plays/play';
import { NoChoice } from './world/random';

const GAP_MS = 2_000;
const MOST_AT_ONCE = 11;
const DAY_MS = 24 * 3_600_000;

/** Returns whether there was anything to do it to. */
function tryTo(act: () => void): boolean {
  try {
    act();
    return true;
  } catch (error) {
    if (error instanceof NoChoice) return false;
    throw error;
  }
}

/** The people of the restaurant at work, and all that befalls them. */
export class Service {
  readonly devices: readonly Device[];
  private readonly surroundings: Surroundings;
  private readonly office: StaffDevice;
  private readonly shared: readonly StaffDevice[];
  private readonly plays = Object.entries(PLAYS).map(([name, play]) => ({
    name: name as CommandName,
    ...(play as Play<CommandName>),
  }));
  private marks = 0;

  constructor(surroundings: Surroundings) {
    this.surroundings = surroundings;
    this.office = new StaffDevice('Ofis', ['patron'], surroundings);
    this.shared = [
      new StaffDevice('Salon tableti', ['garson2', 'garson'], surroundings),
      new StaffDevice('Bahçe kasası', ['kasiyer2', 'kasiyer'], surroundings),
    ];
    this.devices = [
      this.office,
      ...this.shared,
      new StaffDevice('Garson telefonu', ['garson'], surroundings),
      new StaffDevice('Kasa', ['kasiyer'], surroundings),
      new StaffDevice('Mutfak', ['mutfak'], surroundings),
      new StaffDevice('Müdür telefonu', ['mudur'], surroundings),
      new GuestPhone('Misafir 1', surroundings),
      new GuestPhone('Misafir 2', surroundings),
    ];
    for (const device of this.devices) device.restart(0);
  }

  /** Goes on until people have asked for this many commands in all. Several act at the same moment. */
  async rush(untilCount: number): Promise<void> {
    const { world, ledger } = this.surroundings;
    const { random, timeline } = world;
    while (ledger.size < untilCount) {
      for (let people = random.int(1, MOST_AT_ONCE); people > 0; people--) {
        if (random.chance(world.weather.mishaps)) this.mishap();
        this.someoneActs();
      }
      for (const device of this.devices) if (random.chance(0.4)) tryTo(() => device.lookAround());
      await timeline.sleep(GAP_MS);
    }
  }

  someoneActs(): void {
    for (let tries = 0; tries < 20; tries++) if (tryTo(() => this.act())) return;
  }

  private act(): void {
    const { world, restaurant } = this.surroundings;
    const { random, timeline } = world;
    const { name, fill } = random.weighted(this.plays);
    const device = random.pick(this.devices.filter((candidate) => candidate.may(operations[name].access)));
    const today = businessDay(timeline.now());
    device.submit(name, fill({ ...restaurant, random, screen: device.screen, today, mark: () => `#${++this.marks}` }));
  }

  private mishap(): void {
    const { world, server } = this.surroundings;
    const { random, timeline } = world;
    const stopServer = (how: 'kill' | 'powerCut'): void => {
      server.stop(how);
      timeline.after(random.waitMs(3_000), () => server.start());
    };
    const cutEveryone = (forMs: number): void => {
      for (const { link } of this.devices) link.cut(forMs);
    };
    random
      .weighted([
        { weight: 6, befall: () => random.pick(this.devices).link.cut(random.waitMs(15_000)) },
        { weight: 1, befall: () => cutEveryone(random.waitMs(5_000)) },
        { weight: 6, befall: () => random.pick(this.devices).restart(random.waitMs(3_000)) },
        { weight: 2, befall: () => stopServer(random.pick(['kill', 'powerCut'])) },
        { weight: 3, befall: () => timeline.start(random.pick(this.shared).changeHands()) },
        { weight: 2, befall: () => timeline.start(this.office.readReport(businessDay(timeline.now() - DAY_MS))) },
      ])
      .befall();
  }
}
