import {
  type ApiOptions,
  type ConnectedApi,
  createApi,
  createCommandIds,
  isFinalRefusal,
  NoAnswerError,
} from '@garson/client';
import type { Access, CommandName, Input } from '@garson/contract';
import { Refusal } from '@garson/domain';
import type { Ledger } from '../audit/ledger';
import type { Restaurant } from '../restaurant';
import { Link } from '../world/link';
import { NoChoice } from '../world/random';
import type { Server } from '../world/server';
import type { World } from '../world/world';
import { AppRun } from './app-run';
import { Screen } from './screen';

export const BASE_URL = 'http://server';

/** A command as a person fills it in. The app adds the `clientId`. */
export type Form<Name extends CommandName> = Omit<Input<Name>, 'clientId'>;

export interface Surroundings {
  world: World;
  server: Server;
  ledger: Ledger;
  restaurant: Restaurant;
}

interface Connection {
  api: ConnectedApi;
  screen: Screen;
  token: string | undefined;
}

/** A phone or tablet that runs the real client, and the person who holds it. */
export abstract class Device {
  readonly name: string;
  readonly link: Link;
  /** There is none while the app is starting or signed out. */
  connection: Connection | undefined;
  protected readonly world: World;
  protected readonly ledger: Ledger;
  protected readonly restaurant: Restaurant;
  protected app: AppRun;

  constructor(name: string, { world, server, ledger, restaurant }: Surroundings) {
    this.name = name;
    this.world = world;
    this.ledger = ledger;
    this.restaurant = restaurant;
    this.link = new Link(world, server, name);
    this.app = new AppRun(world, this.link);
  }

  abstract may(access: Access): boolean;

  /** Turns to another table, bill or station. */
  abstract lookAround(): void;

  /** Starts the app from what is on the device's disk. */
  protected abstract open(): Promise<void>;

  get screen(): Screen {
    return this.connected().screen;
  }

  /** What is on disk and waits to be sent. */
  unsent(): unknown[] {
    return [];
  }

  /** Kills the app wherever it is, and opens it again after a while. */
  restart(afterMs: number): void {
    this.app.kill();
    this.connection = undefined;
    this.app = new AppRun(this.world, this.link);
    this.app.after(afterMs, () => this.world.timeline.start(this.open()));
  }

  /** Buttons are disabled while the device is offline. */
  submit<Name extends CommandName>(name: Name, form: Form<Name>): void {
    const { api } = this.connected();
    if (!api.connection.isOnline()) throw new NoChoice();
    this.world.timeline.start(this.press(api, name, form));
  }

  protected connect(options: Pick<ApiOptions, 'token' | 'onSignedOut'> = {}): Connection {
    this.connection?.api.close();
    const api = this.ledger.listenTo(createApi({ ...options, baseUrl: BASE_URL, platform: this.app }));
    this.connection = { api, screen: new Screen(api), token: options.token };
    return this.connection;
  }

  protected newClientId(): string {
    return this.world.random.uuid();
  }

  protected connected(): Connection {
    if (!this.connection) throw new NoChoice();
    return this.connection;
  }

  /** Presses a form's button, sometimes twice, until there is an answer or the person gives up. */
  private async press<Name extends CommandName>(api: ConnectedApi, name: Name, filled: Form<Name>): Promise<void> {
    const { app, restaurant } = this;
    const { random } = this.world;
    const ids = createCommandIds(() => this.newClientId());
    let form = filled;
    const tap = (): Promise<unknown> =>
      ids
        .run(form, (clientId) => api.call(name, { ...form, clientId } as Input<Name>))
        .then(
          () => undefined,
          (failure: unknown) => failure,
        );

    do {
      const failures = await Promise.all(random.chance(0.05) ? [tap(), tap()] : [tap()]);
      if (failures.some((failure) => failure === undefined || isFinalRefusal(failure))) return;
      const [failure] = failures;
      if (failure instanceof Refusal && ['approvalRequired', 'wrongPin'].includes(failure.code)) {
        form = { ...form, approval: { ...restaurant.approval, ...random.maybe(0.05, { pin: '0000' }) } };
      } else if (!(failure instanceof NoAnswerError)) return;
      await app.sleep(random.waitMs(1_000));
    } while (random.chance(0.95));
  }
}
