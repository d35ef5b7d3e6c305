import { LIMITS } from '@garson/domain';
import { expect, test } from 'vitest';
import { SocketCensus } from './socket-census';

function sockets(count) {
  const closed = [];
  return { closed, all: Array.from({ length: count }, (_, index) => ({ terminate: () => closed.push(index) })) };
}

test('strangers from many addresses share one limit, which leaves out those who signed in or left', () => {
  const census = new SocketCensus(true);
  const { all, closed } = sockets(LIMITS.strangerSockets + 4);
  for (const [index, socket] of all.entries()) {
    census.countStranger(socket, `address ${index}`);
    if (index === 0) census.countStaff(socket, 'token');
    if (index === 1) census.forget(socket);
  }
  expect(closed).toEqual([2, 3]);
});

test('a server that is open to load tests lets one token have any number', () => {
  const census = new SocketCensus(false);
  const { all, closed } = sockets(LIMITS.socketsPerToken + 1);
  for (const socket of all) census.countStaff(socket, 'token');
  expect(closed).toEqual([]);
});
