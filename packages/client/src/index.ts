export { type ApiOptions, type ConnectedApi, createApi, createAuthClient } from './api';
export { type CommandIds, createCommandIds, isFinalRefusal } from './command-ids';
export type { Connection } from './live-socket';
export { NoAnswerError } from './no-answer';
export { Outbox, type QueueStore } from './outbox/outbox';
export type { QueuedOrder } from './outbox/queued-order';
export { type Clock, type Platform, standardPlatform } from './platform';
export { connectLink, isLoopback, parseConnectLink, parseServerAddress } from './server-address';
export { newUuid } from './uuid';
