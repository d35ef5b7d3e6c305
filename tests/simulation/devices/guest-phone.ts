import type { Access } from '@garson/contract';
import { Device } from './device';

const FOLLOWED_COMMANDS = 5;

/** A guest's browser. It has a table's token and no account, and follows its orders by their `clientId`s. */
export class GuestPhone extends Device {
  private clientIds: string[] = [];

  may(access: Access): boolean {
    return access === 'guest';
  }

  /** Now and then the guest is a new one, at another table. */
  lookAround(): void {
    if (this.world.random.chance(0.05)) this.restart(0);
  }

  protected async open(): Promise<void> {
    const tableToken = this.world.random.pick(await this.restaurant.tableTokens());
    const { screen } = this.connect();
    screen.show('guest.menu', { tableToken });
    screen.show('guest.progress', { tableToken, clientIds: this.clientIds });
  }

  protected override newClientId(): string {
    const clientId = super.newClientId();
    this.clientIds = [...this.clientIds, clientId].slice(-FOLLOWED_COMMANDS);
    this.connection?.screen.show('guest.progress', { ...this.screen.inputOf('guest.menu'), clientIds: this.clientIds });
    return clientId;
  }
}
