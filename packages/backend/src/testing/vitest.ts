import type { Input, LiveQueryName, Result } from '@garson/contract';
import type { Refusal } from '@garson/domain';
import { onTestFinished } from 'vitest';
import { openRestaurant, type Restaurant, type RestaurantOptions, type TestApi } from './restaurant';

/** A restaurant that closes when the test ends. */
export async function restaurant(options?: RestaurantOptions): Promise<Restaurant> {
  const opened = await openRestaurant(options);
  onTestFinished(opened.close);
  return opened;
}

/** Everything that a live query pushes. Wait on it with `expect.poll`. */
export function record<Name extends LiveQueryName>(api: TestApi, name: Name, input: Input<Name>) {
  const seen = {
    results: [] as Result<Name>[],
    latest: undefined as Result<Name> | undefined,
    refusal: undefined as Refusal | undefined,
  };
  const stop = api.watch(name, input, {
    next(data) {
      seen.results.push(data);
      seen.latest = data;
    },
    error(refusal) {
      seen.refusal = refusal;
    },
  });
  onTestFinished(stop);
  return seen;
}
