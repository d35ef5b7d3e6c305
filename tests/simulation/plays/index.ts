import { correctionPlays } from './corrections';
import { floorPlays } from './floor';
import { guestPlays } from './guests';
import { kitchenPlays } from './kitchen';
import { officePlays } from './office';
import type { Plays } from './play';
import { tillPlays } from './till';

export const PLAYS: Plays = {
  ...floorPlays,
  ...kitchenPlays,
  ...tillPlays,
  ...correctionPlays,
  ...guestPlays,
  ...officePlays,
};
