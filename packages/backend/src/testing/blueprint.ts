import type { BusinessBlueprint } from '../business/blueprint';

export const PASSWORD = 'deneme1234';

export const PINS = {
  garson: '1111',
  garson2: '1122',
  kasiyer: '2222',
  kasiyer2: '2233',
  mutfak: '3333',
  mudur: '4444',
  patron: '5555',
};

export type Username = keyof typeof PINS;

const staff = [
  { username: 'garson', name: 'Ali', role: 'waiter' },
  { username: 'garson2', name: 'Ece', role: 'waiter' },
  { username: 'kasiyer', name: 'Selin', role: 'cashier', discountLimitPct: 10 },
  { username: 'kasiyer2', name: 'Kerem', role: 'cashier', discountLimitPct: 10 },
  { username: 'mutfak', name: 'Hasan', role: 'kitchen' },
  { username: 'mudur', name: 'Murat', role: 'manager' },
  { username: 'patron', name: 'Nermin', role: 'owner', branches: ['Merkez', 'Sahil'] },
] as const;

const portion = {
  name: 'Porsiyon',
  min: 1,
  max: 1,
  options: [
    { name: 'Tam', priceDelta: 0 },
    { name: 'Yarım', priceDelta: -150_00 },
    { name: 'Bir buçuk', priceDelta: 200_00 },
  ],
};

const mezes = {
  name: 'Mezeler',
  min: 2,
  max: 3,
  options: [
    { name: 'Haydari', priceDelta: 0 },
    { name: 'Ezme', priceDelta: 0 },
    { name: 'Humus', priceDelta: 10_00 },
    { name: 'Fava', priceDelta: 20_00 },
  ],
};

/** A small restaurant with round prices, and a second branch that only the owner works in. */
export const TEST_BUSINESS: BusinessBlueprint = {
  code: 'lokanta',
  name: 'Deneme Lokantası',
  users: staff.map((user) => ({ ...user, password: PASSWORD, pin: PINS[user.username] })),
  branches: [
    {
      name: 'Merkez',
      areas: [
        { name: 'Salon', tables: ['T1', 'T2', 'T3', 'T4'] },
        { name: 'Bahçe', tables: ['B1', 'B2'] },
      ],
      stations: [{ name: 'Izgara' }, { name: 'Soğuk' }, { name: 'Bar' }, { name: 'Fırın', hasScreen: false }],
      categories: [
        {
          name: 'Yemekler',
          items: [
            { name: 'Adana', price: 200_00, station: 'Izgara', allergens: ['gluten'] },
            { name: 'Dürüm', price: 100_00, station: 'Izgara' },
            { name: 'Pilav', price: 60_00, station: 'Izgara' },
            {
              name: 'İskender',
              price: 400_00,
              station: 'Izgara',
              optionGroups: [portion],
              allergens: ['gluten', 'milk'],
            },
            { name: 'Mercimek', price: 50_00, station: 'Soğuk' },
            { name: 'Çiğ köfte', price: 120_00, station: 'Soğuk' },
            { name: 'Meze tabağı', price: 180_00, station: 'Soğuk', optionGroups: [mezes] },
            { name: 'Lahmacun', price: 80_00, station: 'Fırın' },
          ],
        },
        { name: 'Tatlılar', items: [{ name: 'Künefe', price: 150_00, station: 'Soğuk' }] },
        {
          name: 'İçecekler',
          items: [
            { name: 'Ayran', price: 40_00, station: 'Bar' },
            { name: 'Çay', price: 20_00, station: 'Bar', allergens: [] },
            { name: 'Su', price: 10_00 },
            { name: 'Rakı', price: 1200_00, station: 'Bar', alcohol: true },
          ],
        },
      ],
    },
    {
      name: 'Sahil',
      areas: [{ name: 'Teras', tables: ['S1', 'S2'] }],
      stations: [{ name: 'Mutfak' }],
      categories: [{ name: 'Balıklar', items: [{ name: 'Levrek', price: 500_00, station: 'Mutfak' }] }],
    },
  ],
};
