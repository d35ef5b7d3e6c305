import fc from 'fast-check';

const OF_ANY_TYPE = [undefined, null, true, 0, 'x', [], [[]], [null], {}, { length: 1 }, { toString: 1 }];

const NUMBERS = [-1, 0, 0.5, 0.01, 1e-320, 2 ** 31, 2 ** 53 - 1, 2 ** 53, -(2 ** 53) + 1, 1e308, 1 / 0, '1'];

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0bcdefghi',
    '\ud800',
    'abcdefgh\udfff',
    '\uffff',
    '\u202eabc',
    '\u200b',
    '😀',
    'İıŞş',
    'a\r\nb',
  ],
  ...['__proto__', 'constructor', 'toString', 'null', '0', '\\', '\\u0000', '%_', '"{', "'; --", '=1+1', '<b>', '$&'],
  'ş'.repeat(100_000),
  `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`,
];

const DATES = ['0000-01-01', '0099-12-31', '1969-12-31', '2027-02-29', '2027-13-01', '2028-02-29', '9999-12-31'];

function around(bound) {
  return bound === undefined ? [] : [bound - 1, bound, bound + 1];
}

const BY_TYPE = {
  integer: ({ minimum, maximum }) => [...NUMBERS, ...around(minimum), ...around(maximum)],
  number: (schema) => BY_TYPE.integer(schema),
  string: ({ maxLength, format }, good) => [
    ...(format === 'date' ? DATES : TEXTS),
    ...around(maxLength).map((length) => 'ş'.repeat(length)),
    `${good}\0`,
    good.slice(0, good.length / 2),
  ],
  array: ({ maxItems }, [good]) => [2, ...around(maxItems)].map((length) => Array(length).fill(good)),
  object: (_, good) => [[good], { ...good, constructor: null, hasOwnProperty: 1, role: 'owner', businessId: 'x' }],
  boolean: () => [false, 'true', 1],
};

/** What a careless or hostile program might send in place of a field's good value. */
export function oddValuesFor(schema, good, seed) {
  const random = fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed, numRuns: 3 });
  return [...OF_ANY_TYPE, ...(schema.enum ?? []), ...BY_TYPE[schema.type](schema, good), ...random];
}
