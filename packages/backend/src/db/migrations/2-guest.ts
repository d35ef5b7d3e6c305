import { index, type Migration } from './ddl';

/** Only guests' orders have requested lines, so a waiter's order pays nothing for these. */
const OF_GUESTS = { where: '"requestedLines" is not null' };

export const guestIndexes: Migration = () => [
  index('orders', ['clientId'], OF_GUESTS),
  index('orders', ['tableId', 'createdAt'], OF_GUESTS),
  index('requests', ['tableId', 'createdAt']),
];
