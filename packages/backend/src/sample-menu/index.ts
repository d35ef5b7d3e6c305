import { dessertsAndDrinks } from './desserts-and-drinks';
import type { Section } from './dish';
import { mains } from './mains';
import { starters } from './starters';

export const MENU: Section[] = [...starters, ...mains, ...dessertsAndDrinks];
export { type Serving, STATIONS } from './dish';
