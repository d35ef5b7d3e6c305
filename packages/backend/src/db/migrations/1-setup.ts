import { BOOLEAN, IN_BRANCH, INT, index, type Migration, mayRefer, refers, TEXT, table } from './ddl';

const LISTED = { ...IN_BRANCH, sort: INT, archivedAt: 'bigint' };

export const setupTables: Migration = () => [
  table('areas', { ...LISTED, name: TEXT }),
  table('tables', {
    ...LISTED,
    areaId: refers('areas'),
    label: TEXT,
    token: `${TEXT} unique`,
    turn: `${INT} default 0`,
  }),
  table('stations', { ...LISTED, name: TEXT, hasScreen: BOOLEAN }),
  table('categories', { ...LISTED, name: TEXT }),
  table('photos', { ...IN_BRANCH, mimeType: TEXT, bytes: 'bytea not null' }),
  table('items', {
    ...LISTED,
    categoryId: refers('categories'),
    stationId: mayRefer('stations'),
    name: TEXT,
    price: `${INT} check (price >= 0)`,
    vatRate: `${INT} check ("vatRate" between 0 and 100)`,
    soldOut: `${BOOLEAN} default false`,
    description: `${TEXT} default ''`,
    photoId: mayRefer('photos'),
    alcohol: `${BOOLEAN} default false`,
    pork: 'boolean',
    allergens: 'json',
    ingredients: 'text',
    calories: 'bigint',
  }),
  table(
    'optionGroups',
    { ...IN_BRANCH, itemId: refers('items'), name: TEXT, min: INT, max: INT, sort: INT },
    'check ("min" between 0 and "max")',
  ),
  table('options', { ...IN_BRANCH, groupId: refers('optionGroups'), name: TEXT, priceDelta: INT, sort: INT }),
  ...['areas', 'tables', 'stations', 'categories', 'items', 'optionGroups', 'options'].map((name) =>
    index(name, ['branchId']),
  ),
  index('optionGroups', ['itemId']),
  index('options', ['groupId']),
];
