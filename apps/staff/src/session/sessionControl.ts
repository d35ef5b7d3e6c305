import type { Outbox } from '@garson/client';
import type { Input, Profile, SignedIn } from '@garson/contract';
import { COPY_PREFIX } from '../data/offlineCopy';
import { SERVER_KEY, type ServerLink } from '../data/serverLink';
import { host } from '../device/host';
import type { DeviceServices } from '../device/services';
import type { AppStore } from '../device/store';
import { sendsByItself } from '../outbox/queueRights';
import type { OrderDetails } from '../outbox/queueSlice';
import type { StoredValues } from '../storage/storedValues';
import { sessionText } from '../text/session';
import { idleLockMs, type Session, sessionSlice } from './sessionSlice';

const SESSION_KEY = 'session';
const DEVICE_KEY = 'deviceId';
const BRANCH_KEY = 'lastBranchId';

interface Parts {
  services: DeviceServices;
  store: AppStore;
  values: StoredValues;
  link: ServerLink;
  outbox: Outbox<OrderDetails>;
}

export type Proof = Omit<Input<'session.switchUser'>, 'branchId'>;

const branchFor = ({ branches }: Profile, wantedId: string | undefined): string | undefined =>
  (branches.find(({ id }) => id === wantedId) ?? branches[0])?.id;

/** Who is signed in. Whatever fails here rejects with an error whose message is fit to show. */
export class SessionControl {
  private readonly parts: Parts;

  constructor(parts: Parts) {
    this.parts = parts;
    const { storage, vault } = parts.services;
    storage.onWriteElsewhere((writes) => {
      if (writes.some(({ key }) => key === SESSION_KEY)) void vault.read().then((secret) => this.resume(secret));
    });
  }

  /**
   * Carries on with the stored session. The vault holds `<session id> <token>`, so that being killed between its
   * write and the profile's cannot pair one person's name with another's token.
   */
  resume(secret: string | null): void {
    const stored = this.parts.values.get<Session>(SESSION_KEY);
    const [sessionId, token] = secret?.split(' ') ?? [];
    if (!stored || !token || stored.id !== sessionId) this.close(null);
    else if (stored.id === this.current?.id) this.show(stored);
    else this.open(stored, token);
  }

  async signIn(credentials: Input<'session.signIn'>): Promise<void> {
    const { services, link, values } = this.parts;
    const device = { deviceName: host.deviceName, deviceId: values.get<string>(DEVICE_KEY) };
    const auth = services.createAuthClient(link.serverUrl);
    await this.begin(await auth.signIn({ ...credentials, ...device }), { crew: [], locked: false });
  }

  /** With a claim's id this confirms that claim, and opens the device only if it is still in the same hands. */
  async switchUser(proof: Proof, claimId?: string): Promise<void> {
    const { current } = this;
    if (!current) return;
    const { link, store, outbox } = this.parts;
    const previous = link.api;
    const signedIn = await previous.call('session.switchUser', { ...proof, branchId: current.branchId });

    const stillQueued = (current.provenClaimIds ?? []).filter((id) =>
      outbox.list().some((order) => order.claimId === id),
    );
    await this.begin(signedIn, {
      crew: current.crew,
      locked: claimId !== undefined && claimId !== store.getState().session.claim?.id,
      provenClaimIds: claimId ? [...stillQueued, claimId] : stillQueued,
    });
    // Unanswered, this leaves a token that no device holds; the panel can end it.
    previous.call('session.signOut', {}).catch(() => undefined);
  }

  async signOut(): Promise<void> {
    this.requireEmptyQueue();
    const previous = this.parts.link.api;
    const ending = this.end(null);
    // The device forgets the token whether or not the server can be told.
    previous.call('session.signOut', {}).catch(() => undefined);
    await ending;
  }

  async switchServer(serverUrl: string): Promise<void> {
    const { values } = this.parts;
    await this.signOut();
    if (host.leaveFor) host.leaveFor(serverUrl);
    else await Promise.all([values.set(SERVER_KEY, serverUrl), values.set(DEVICE_KEY, undefined)]);
  }

  switchBranch(branchId: string): void {
    this.requireEmptyQueue();
    void this.parts.values.set(BRANCH_KEY, branchId);
    this.change({ branchId });
  }

  lock(): void {
    this.change({ locked: true });
    this.parts.store.dispatch(sessionSlice.actions.claimed(null));
  }

  /** At a start nobody knows how long the device has lain idle. */
  lockIfItIdles(): void {
    if (this.current && idleLockMs(this.current) > 0) this.lock();
  }

  private get current(): Session | null {
    return this.parts.store.getState().session.current;
  }

  private requireEmptyQueue(): void {
    const count = this.parts.outbox.list().length;
    if (count > 0) throw new Error(sessionText.queueNotEmpty(count));
  }

  private async begin(
    { token, deviceId, ...profile }: SignedIn,
    carried: Pick<Session, 'crew' | 'locked' | 'provenClaimIds'>,
  ): Promise<void> {
    const { services, values, outbox } = this.parts;
    const queuedFor = outbox.list().find(({ author }) => author.id === profile.user.id)?.branchId;
    const branchId = branchFor(profile, this.current?.branchId ?? queuedFor ?? values.get(BRANCH_KEY));
    if (!branchId) throw new Error(sessionText.noBranch);
    const id = services.newId();
    const session = { ...carried, id, profile, branchId, crew: [...new Set([...carried.crew, profile.user.id])] };
    await services.vault.write(`${id} ${token}`).catch(() => Promise.reject(new Error(sessionText.tokenNotSaved)));
    await Promise.all([values.set(SESSION_KEY, session), values.set(DEVICE_KEY, deviceId)]);
    this.open(session, token);
  }

  private open(session: Session, token: string): void {
    const { link, outbox } = this.parts;
    link.open({ token, onSignedOut: ({ message }) => void this.end(message) });
    this.show(session);
    outbox.setSender({ api: link.api, maySend: (order) => sendsByItself(session, order) });
    link.api.watch('session.get', {}, { next: (profile) => this.follow(profile) });
  }

  private follow(profile: Profile): void {
    if (JSON.stringify(profile) === JSON.stringify(this.current?.profile)) return;
    const branchId = branchFor(profile, this.current?.branchId);
    if (branchId) this.change({ profile, branchId });
    else void this.end(sessionText.noBranch);
  }

  private change(changes: Partial<Session>): void {
    if (!this.current) return;
    const session = { ...this.current, ...changes };
    void this.parts.values.set(SESSION_KEY, session);
    this.show(session);
  }

  private show(session: Session): void {
    this.parts.store.dispatch(sessionSlice.actions.changed(session));
  }

  /** The queue and the carts stay. */
  private async end(reason: string | null): Promise<void> {
    const { services, values } = this.parts;
    const endedId = this.current?.id;
    this.close(reason);
    const secret = await services.vault.read();
    // Another tab switched user, which is what ended this tab's token.
    if (secret !== null && !secret.startsWith(`${endedId} `)) return this.resume(secret);
    await services.vault.write(null);
    await Promise.all([SESSION_KEY, ...values.keys(COPY_PREFIX)].map((key) => values.set(key, undefined)));
  }

  private close(reason: string | null): void {
    const { store, link, outbox } = this.parts;
    store.dispatch(sessionSlice.actions.ended(reason ?? store.getState().session.endedBecause));
    outbox.setSender(undefined);
    link.open();
  }
}
