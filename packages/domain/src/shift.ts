import { type Kurus, minus, sum } from './money';

export interface Drawer {
  openingFloat: Kurus;
  cashSales: Kurus;
  cashIn: Kurus;
  cashOut: Kurus;
  cashReturned: Kurus;
}

export function expectedCashOf({ openingFloat, cashSales, cashIn, cashOut, cashReturned }: Drawer): Kurus {
  return minus(sum([openingFloat, cashSales, cashIn]), sum([cashOut, cashReturned]));
}
