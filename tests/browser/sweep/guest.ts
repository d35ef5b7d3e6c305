import type { GuestPage } from '../pages/guest';
import { LONG_NAME } from './scene';
import type { Tour } from './tour';

export async function guestMenu(tour: Tour, guest: GuestPage): Promise<void> {
  await tour.see('guest menu', guest.item('Adana'));
  await tour.peek('guest item', guest.item('İskender'));
  await guest.add(LONG_NAME, 'Ayran');
  await guest.openCart();
  await tour.see('guest cart', tour.sheet);
  await guest.send();
  await tour.see('guest orders', guest.orders);
  await tour.page.goto(new URL('unknown', tour.page.url()).href);
  await tour.see('guest with an old code', 'Menü açılamadı');
}
