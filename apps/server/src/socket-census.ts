import { LIMITS } from '@garson/domain';

interface Closable {
  terminate(): void;
}

/**
 * Bounds the open sockets. A group that is full loses its oldest, and never refuses a newcomer: a device that
 * reconnects must get in while its dead sockets linger, and whatever strangers hold open.
 */
export class SocketCensus {
  private readonly groups = new Map<string, Set<Closable>>();
  private readonly memberships = new Map<Closable, string[]>();
  private readonly perToken: number;

  constructor(limitStaff: boolean) {
    this.perToken = limitStaff ? LIMITS.socketsPerToken : Number.POSITIVE_INFINITY;
  }

  countStranger(socket: Closable, address: string): void {
    this.forget(socket);
    this.join(socket, `address ${address}`, LIMITS.strangerSocketsPerAddress);
    this.join(socket, 'strangers', LIMITS.strangerSockets);
  }

  countStaff(socket: Closable, token: string): void {
    this.forget(socket);
    this.join(socket, `token ${token}`, this.perToken);
  }

  forget(socket: Closable): void {
    for (const name of this.memberships.get(socket) ?? []) {
      const group = this.groups.get(name);
      group?.delete(socket);
      if (group?.size === 0) this.groups.delete(name);
    }
    this.memberships.delete(socket);
  }

  private join(socket: Closable, name: string, limit: number): void {
    const group = this.groups.get(name) ?? new Set();
    this.groups.set(name, group.add(socket));
    this.memberships.set(socket, [...(this.memberships.get(socket) ?? []), name]);
    const [oldest] = group;
    if (!oldest || group.size <= limit) return;
    this.forget(oldest);
    oldest.terminate();
  }
}
