import { NoAnswerError, type Outbox } from '@garson/client';
import type { Colleague } from '@garson/contract';
import { can, Refusal } from '@garson/domain';
import type { ServerLink } from '../data/serverLink';
import type { DeviceServices } from '../device/services';
import type { AppStore } from '../device/store';
import type { OrderDetails } from '../outbox/queueSlice';
import { sessionText } from '../text/session';
import type { Proof, SessionControl } from './sessionControl';
import { type Claim, sessionSlice } from './sessionSlice';

const CHECK_AGAIN_MS = 3_000;

interface Parts {
  services: DeviceServices;
  store: AppStore;
  link: ServerLink;
  outbox: Outbox<OrderDetails>;
  session: SessionControl;
}

/**
 * Opens a locked device. Anything stored to check a PIN offline would give it away in 10,000 tries, so offline the PIN
 * is taken on trust, for queueing orders only. It stays in memory, and those orders stay on the device, until the
 * server has checked it.
 */
export class Unlocker {
  private readonly parts: Parts;
  private unchecked: (Claim & { proof: Proof })[] = [];
  private checking = false;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  /** Rejects with an error whose message is fit to show. */
  async unlock({ id, name, role }: Colleague, secret: Omit<Proof, 'userId'>): Promise<void> {
    const { services, store, link, session } = this.parts;
    const proof = { userId: id, ...secret };
    try {
      if (!link.api.connection.isOnline()) throw new NoAnswerError('network');
      await session.switchUser(proof);
    } catch (error) {
      if (!(error instanceof NoAnswerError) || !can(role, 'serve')) throw error;
      // The same PIN again is the same claim, so that it costs one guess.
      const earlier = this.unchecked.find((claim) => JSON.stringify(claim.proof) === JSON.stringify(proof));
      const claim = { id: earlier?.id ?? services.newId(), user: { id, name } };
      if (!earlier) this.unchecked.push({ ...claim, proof });
      store.dispatch(sessionSlice.actions.claimed(claim));
      void this.checkClaims();
    }
  }

  /** Has the server check each PIN that was taken on trust, oldest first. */
  async checkClaims(): Promise<void> {
    const { services, link } = this.parts;
    if (this.checking) return;
    this.checking = true;
    try {
      for (let claim = this.nextClaim(); claim && link.api.connection.isOnline(); claim = this.nextClaim())
        await this.check(claim);
    } catch {
      services.clock.after(CHECK_AGAIN_MS, () => void this.checkClaims());
    } finally {
      this.checking = false;
    }
  }

  /** Forgets the claims that nothing depends on. */
  private nextClaim(): (Claim & { proof: Proof }) | undefined {
    const { store, outbox } = this.parts;
    const wanted = [store.getState().session.claim?.id, ...outbox.list().map(({ claimId }) => claimId)];
    this.unchecked = this.unchecked.filter(({ id }) => wanted.includes(id));
    return this.unchecked[0];
  }

  private async check({ id, user, proof }: Claim & { proof: Proof }): Promise<void> {
    const { services, store, session } = this.parts;
    try {
      await session.switchUser(proof, id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const notice = { title: sessionText.lock.claimRefused(user.name), body: error.message };
      store.dispatch(sessionSlice.actions.claimRefused({ id, notice }));
      // The phone may be back in a pocket, with orders that its owner believes to be on their way.
      services.alerter.raise(notice).catch(() => undefined);
    }
    this.unchecked = this.unchecked.filter((claim) => claim.id !== id);
  }
}
