import { PASSWORD, PINS, type Username } from '@garson/backend/testing';
import { createAuthClient, isFinalRefusal, NoAnswerError, type QueuedOrder } from '@garson/client';
import { type Access, type CommandName, type Input, operations, type SignedIn } from '@garson/contract';
import { can, Refusal } from '@garson/domain';
import { BASE_URL, Device, type Form, type Surroundings } from './device';
import { OrderQueue } from './order-queue';
import { Shelf } from './shelf';

const RETRY_MS = 3_000;
const ALWAYS_SHOWN = [
  'menu.get',
  'floor.list',
  'approvals.pending',
  'requests.open',
  'bills.open',
  'shifts.list',
  'kds.pass',
] as const;

/** For a call that a person makes again, or does without, if it fails. */
function shrug(failure: unknown): undefined {
  if (failure instanceof NoAnswerError || failure instanceof Refusal) return undefined;
  throw failure;
}

/** The staff app without its screens. It keeps its session, unsent orders and unsettled payments on disk. */
export class StaffDevice extends Device {
  private readonly people: readonly Username[];
  private readonly orders = new Shelf<QueuedOrder>();
  private readonly payments = new Shelf<Input<'bills.pay'>>();
  private readonly billsSeen = new Set<string>();
  private queue: OrderQueue | undefined;
  private session: SignedIn | undefined;
  private deviceId: string | undefined;

  /** `people` share the device, and the first of them signs in. */
  constructor(name: string, people: readonly Username[], surroundings: Surroundings) {
    super(name, surroundings);
    this.people = people;
  }

  override unsent(): unknown[] {
    return [...this.orders.values(), ...this.payments.values()];
  }

  may(access: Access): boolean {
    if (!this.session || access === 'guest' || access === 'agent' || access === 'public') return false;
    return can(this.session.user.role, access);
  }

  override submit<Name extends CommandName>(name: Name, form: Form<Name>): void {
    if (name === 'orders.create') this.order(form as Form<'orders.create'>);
    else if (name === 'bills.pay') this.pay(form as Form<'bills.pay'>);
    else super.submit(name, form);
  }

  lookAround(): void {
    const { random } = this.world;
    const { screen } = this;
    if (!this.may('serve')) {
      screen.show('kds.tickets', { stationId: random.pick(screen.see('menu.get').stations).id });
      if (random.chance(0.3)) screen.show('kds.finished', { branchId: this.restaurant.branchId });
      else screen.hide('kds.finished');
      return;
    }
    const { areas, takeaways } = screen.see('floor.list');
    const parties = [...areas.flatMap(({ tables }) => tables), ...takeaways];
    const { visit, openBillIds } = random.pick(parties.filter(({ visit }) => visit));
    if (visit && (!this.may('till') || random.chance(0.2))) {
      screen.hide('bills.get');
      screen.show('visits.get', { visitId: visit.id });
    } else {
      const billId = random.pick(random.chance(0.25) ? [...this.billsSeen] : openBillIds);
      this.billsSeen.add(billId);
      screen.hide('visits.get');
      screen.show('bills.get', { billId });
    }
  }

  /** A colleague takes the device over by PIN, whatever it is still sending. */
  async changeHands(): Promise<void> {
    const api = this.connection?.api;
    if (!api) return;
    const { branchId, userIds } = this.restaurant;
    const next = this.world.random.pick(this.people);
    const session = await api
      .call('session.switchUser', { branchId, userId: userIds[next], pin: PINS[next] })
      .catch(shrug);
    if (!session || this.connection?.api !== api) return;
    this.begin(session);
    await api.call('session.signOut', {}).catch(shrug);
  }

  async readReport(date: string): Promise<void> {
    await this.connection?.api.call('reports.daily', { branchId: this.restaurant.branchId, date }).catch(shrug);
  }

  protected async open(): Promise<void> {
    this.queue = new OrderQueue(this.app, this.orders, this.ledger);
    for (const payment of this.payments.values()) this.world.timeline.start(this.settle(payment));
    if (this.session) this.begin(this.session);
    else await this.signIn();
  }

  private async signIn(): Promise<void> {
    const { app, deviceId } = this;
    const auth = createAuthClient({ baseUrl: BASE_URL, platform: app });
    const [username = ''] = this.people;
    const credentials = { businessCode: this.restaurant.code, username, password: PASSWORD, deviceName: this.name };
    for (;;) {
      const session = await auth.signIn({ ...credentials, deviceId }).catch(shrug);
      if (session) return this.begin(session);
      await app.sleep(RETRY_MS);
    }
  }

  private begin(session: SignedIn): void {
    this.session = session;
    this.deviceId = session.deviceId;
    const { api, screen } = this.connect({ token: session.token, onSignedOut: () => this.signedOut() });
    this.queue?.sendThrough(api);

    const { branchId } = this.restaurant;
    screen.show('session.get', {});
    for (const name of ALWAYS_SHOWN) if (this.may(operations[name].access)) screen.show(name, { branchId });
    if (this.may('manage')) screen.show('users.list', {});
  }

  private signedOut(): void {
    this.connection?.api.close();
    this.connection = undefined;
    this.session = undefined;
    this.queue?.sendThrough(undefined);
    this.world.timeline.start(this.signIn());
  }

  private order(form: Form<'orders.create'>): void {
    const { random, timeline } = this.world;
    const { user } = this.screen.see('session.get');
    const payload = {
      ...form,
      clientId: this.newClientId(),
      authorId: user.id,
      takenAt: this.connected().api.serverNow(),
    };
    for (let taps = random.pick([1, 1, 1, 3]); taps > 0 && this.queue; taps--) {
      timeline.start(this.queue.add(payload, user, this.restaurant.branchId));
    }
  }

  private pay(form: Form<'bills.pay'>): void {
    const { timeline } = this.world;
    const payment = { ...form, clientId: this.newClientId(), authorId: this.screen.see('session.get').user.id };
    const saved = this.payments.write(this.app, (payments) => {
      payments.set(payment.clientId, payment);
      this.ledger.promise('bills.pay', payment);
    });
    timeline.start(saved.then(() => this.settle(payment)));
  }

  private async settle(payment: Input<'bills.pay'>): Promise<void> {
    const { app } = this;
    while (!(await this.connection?.api.call('bills.pay', payment).then(() => true, isFinalRefusal))) {
      await app.sleep(RETRY_MS);
    }
    await this.payments.write(app, (payments) => payments.delete(payment.clientId));
  }
}
