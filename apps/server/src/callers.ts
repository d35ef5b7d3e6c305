import { normalizeIP } from '@fastify/rate-limit';
import type { Credentials } from '@garson/backend';
import type { Operation } from '@garson/contract';
import type { FastifyRequest } from 'fastify';

/** One IPv6 subscriber has a whole /64 to choose from, so that counts as one address. */
export function addressOf(request: FastifyRequest): string {
  // Node forgets the address of a connection that has closed.
  return normalizeIP(request.ip ?? '');
}

export function credentialsOf(request: FastifyRequest): Credentials {
  return { token: /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1], address: addressOf(request) };
}

function bodyField({ body }: FastifyRequest, field: string): string | undefined {
  const value: unknown = typeof body === 'object' && body !== null ? Reflect.get(body, field) : undefined;
  return typeof value === 'string' ? value.slice(0, 64) : undefined;
}

function nameOf({ access }: Operation, request: FastifyRequest): string | undefined {
  if (access === 'guest') return bodyField(request, 'tableToken');
  return access === 'public' ? bodyField(request, 'deviceId') : credentialsOf(request).token;
}

/** Everyone in a restaurant may share one address, so each token, table and device has an allowance of its own. */
export function rateKey(operation: Operation, request: FastifyRequest): string {
  const name = nameOf(operation, request);
  return name ? `name ${name}` : `address ${addressOf(request)}`;
}
