import { type Api, type AuthClient, type OperationName, operations, type SignedIn } from '@garson/contract';
import { Refusal } from '@garson/domain';
import type { Backend } from '../backend';

/** The real handlers with no network. Results pass through JSON and are held to the contract. */
export function localApi(backend: Backend, token?: string): Api {
  const credentials = { token, address: '127.0.0.1' };
  const received = (name: OperationName, json: string) => {
    const data = JSON.parse(json);
    operations[name].result.parse(data);
    return data;
  };
  return {
    call: async (name, input) => received(name, JSON.stringify(await backend.call(name, input, credentials))),
    watch(name, input, watcher) {
      let watching = true;
      const error = (refusal: Refusal) => watching && watcher.error?.(refusal);
      const subscribed = backend
        .subscribe(name, input, credentials, { next: (json) => watching && watcher.next(received(name, json)), error })
        .catch((reason) => void (reason instanceof Refusal ? error(reason) : backend.core.env.onFault(reason)));
      return () => {
        watching = false;
        void subscribed.then((unsubscribe) => unsubscribe?.());
      };
    },
  };
}

/** Gives one fixed user and token, whatever is typed. */
export function localAuthClient(signedIn: SignedIn): AuthClient {
  return { signIn: async () => signedIn };
}
