import { index, type Migration } from './ddl';

export const itemCourses: Migration = () => [
  'alter table "items" add column "course" bigint',
  // Deleting a photo looks for items that still show it.
  index('items', ['photoId'], { where: '"photoId" is not null' }),
];
