import type { Restaurant } from './restaurant';

/** The menu as it stands now, where `r.item` is how it began. */
export async function currentMenu(r: Restaurant, branchId = r.branchId) {
  const menu = await r.patron.call('menu.get', { branchId });
  return {
    ...menu,
    item: (name: string) => menu.items.find((item) => item.name === name),
    namesIn: (categoryId: string) =>
      menu.items.filter((item) => item.categoryId === categoryId).map(({ name }) => name),
  };
}

/** Today's audit trail, newest first. */
export async function history(r: Restaurant) {
  return (await r.patron.call('audit.list', { from: '2027-01-08', to: '2027-01-08' })).entries;
}

/** One pixel in each format, as base64. */
export const PICTURES = {
  png: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  webp: 'UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==',
  jpeg: '/9j/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/yQALCAABAAEBAREA/8wABgAQEAX/2gAIAQEAAD8A0s8g/9k=',
};
