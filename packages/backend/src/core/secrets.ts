import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { LIMITS, Refusal } from '@garson/domain';
import pLimit from 'p-limit';
import type { Environment } from './environment';

type Cost = Environment['scryptCost'];

/** Tokens are long and random, so a fast hash protects them. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Hashes and checks passwords and PINs. */
export class Secrets {
  private readonly cost: Cost;
  // One at a time, so that a burst of sign-ins leaves a core for orders.
  private readonly inTurn = pLimit(1);
  private readonly strangers = pLimit(1);

  constructor(cost: Cost) {
    this.cost = cost;
  }

  async hash(secret: string): Promise<string> {
    const salt = randomBytes(16).toString('base64url');
    const key = await this.derive(secret, salt, this.cost);
    return ['scrypt', this.cost.N, this.cost.p, salt, key.toString('base64url')].join('$');
  }

  /** Takes as long when there is no hash, so that timing does not tell which accounts exist. */
  async matches(secret: string, stored: string | null | undefined): Promise<boolean> {
    const [, N = this.cost.N, p = this.cost.p, salt = '', key] = stored?.split('$') ?? [];
    const derived = await this.derive(secret, salt, { N: Number(N), p: Number(p) });
    return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'base64url'));
  }

  /**
   * Queues a check that anyone at all can ask for. These take their turn one at a time, so that a manager's PIN
   * or a known device's password waits behind one of them at most, however many there are.
   */
  async forStranger<Value>(check: () => Promise<Value>): Promise<Value> {
    if (this.strangers.activeCount + this.strangers.pendingCount >= LIMITS.waitingSignIns) {
      throw new Refusal('tooManyRequests', 'Şu anda çok fazla giriş deneniyor. Birkaç saniye sonra yeniden deneyin.');
    }
    return this.strangers(check);
  }

  private derive(secret: string, salt: string, cost: Cost): Promise<Buffer> {
    return this.inTurn(
      () =>
        new Promise<Buffer>((resolve, reject) => {
          scrypt(secret.normalize('NFC'), salt, 32, cost, (error, key) => (error ? reject(error) : resolve(key)));
        }),
    );
  }
}
