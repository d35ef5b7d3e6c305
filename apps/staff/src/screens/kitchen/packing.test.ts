import { packCards } from './packing';

test('short cards fill the room beside a tall one, oldest highest', () => {
  expect(packCards([500, 200, 200, 200, 100], 2)).toEqual({
    places: [
      { column: 0, top: 0 },
      { column: 1, top: 0 },
      { column: 1, top: 200 },
      { column: 1, top: 400 },
      { column: 0, top: 500 },
    ],
    height: 600,
  });
});
