import { newUuid } from '@garson/client';

/** Thrown when there is nothing to choose from. Whoever was choosing does something else instead. */
export class NoChoice extends Error {}

/** Every decision of a night comes from here, so that its seed decides everything. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x85ebca6b);
  }

  /** From 0 up to 1, by SplitMix32. */
  fraction(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Both ends included. */
  int(min: number, max: number): number {
    return min + Math.floor(this.fraction() * (max - min + 1));
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  maybe<Value>(probability: number, value: Value): Value | undefined {
    return this.chance(probability) ? value : undefined;
  }

  pick<const Value>(values: readonly Value[]): Value {
    const value = values[this.int(0, values.length - 1)];
    if (value === undefined) throw new NoChoice();
    return value;
  }

  /** From `min` to `max` different values, as far as there are that many. */
  some<Value>(values: readonly Value[], min: number, max: number): Value[] {
    const rest = [...values];
    const count = Math.max(min, Math.min(this.int(min, max), rest.length));
    return Array.from({ length: count }, () => {
      const value = this.pick(rest);
      rest.splice(rest.indexOf(value), 1);
      return value;
    });
  }

  weighted<Value extends { weight: number }>(values: readonly Value[]): Value {
    let rest = this.fraction() * values.reduce((total, { weight }) => total + weight, 0);
    for (const value of values) {
      rest -= value.weight;
      if (rest < 0) return value;
    }
    throw new NoChoice();
  }

  /** Mostly short and now and then long, as the waits between independent events are. */
  waitMs(meanMs: number): number {
    return Math.round(-meanMs * Math.log(1 - this.fraction()));
  }

  uuid(): string {
    return newUuid(Uint8Array.from({ length: 16 }, () => this.int(0, 255)));
  }
}
