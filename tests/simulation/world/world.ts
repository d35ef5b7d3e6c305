import { Random } from './random';
import { Timeline } from './timeline';

/** How badly things go. Each night draws its own, so that some are calm and some hardly get a message through. */
interface Weather {
  /** The share of requests, and again of replies, that vanish. */
  loss: number;
  /** The share of requests that arrive a second time, later. */
  doubling: number;
  /** The share of messages that are held up, often for longer than their sender waits. */
  stalling: number;
  /** The share of the server's transactions that fail to commit. */
  diskFaults: number;
  /** The chance, at each operation, of an outage or a restart. */
  mishaps: number;
  latencyMs: number;
  /** A busy server gets round to what it has put off, such as its live queries, only this often. */
  serverLagMs: number;
}

export interface World {
  random: Random;
  timeline: Timeline;
  weather: Weather;
}

const OPENING_TIME = Date.parse('2027-01-08T17:00:00+03:00');

export const CALM: Weather = {
  loss: 0,
  doubling: 0,
  stalling: 0,
  diskFaults: 0,
  mishaps: 0,
  latencyMs: 5,
  serverLagMs: 1,
};

export function createWorld(seed: number): World {
  return { random: new Random(seed), timeline: new Timeline(OPENING_TIME), weather: CALM };
}

export function drawWeather(random: Random): Weather {
  return {
    loss: random.pick([0.01, 0.05, 0.15]),
    doubling: random.pick([0.02, 0.1, 0.3]),
    stalling: random.pick([0.005, 0.02, 0.05]),
    diskFaults: random.pick([0, 0.01, 0.03]),
    mishaps: random.pick([0.02, 0.05, 0.1]),
    latencyMs: random.pick([5, 40, 200]),
    serverLagMs: random.chance(0.05) ? 1 : 2_000,
  };
}

/** The client takes its timers as an argument, but the server uses Node's. Returns the function that restores them. */
export function takeOverTimers(world: World): () => void {
  const { timeline } = world;
  const untilServerIsFreeMs = () => world.weather.serverLagMs - (timeline.elapsed() % world.weather.serverLagMs);
  const timer = (delayMs: number, run: () => void) => {
    const handle = { cancel: timeline.after(delayMs, run), unref: () => handle };
    return handle;
  };
  const clear = (handle?: { cancel(): void }) => handle?.cancel();

  const real = { setTimeout, setImmediate, clearTimeout, clearImmediate, performance };
  Object.assign(globalThis, {
    setTimeout: (run: () => void, delayMs = 0) => timer(delayMs, run),
    setImmediate: (run: () => void) => timer(untilServerIsFreeMs(), run),
    clearTimeout: clear,
    clearImmediate: clear,
    performance: { now: () => timeline.elapsed() },
  });
  return () => Object.assign(globalThis, real);
}
