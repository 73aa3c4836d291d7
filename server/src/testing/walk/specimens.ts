import { ACCOUNTS } from './accounts';
import { BOOKINGS } from './bookings';
import { CASH } from './cash';
import { CUSTOMERS } from './customers';
import { HIRE } from './hire';
import { MONEY } from './money';
import type { Specimen } from './specimen';
import { TRIPS } from './trips';
import { VEHICLES } from './vehicles';

/** One entry for each route. The access test fails for a route that has none. */
export const SPECIMENS: Record<string, Specimen> = {
  ...ACCOUNTS,
  ...BOOKINGS,
  ...TRIPS,
  ...HIRE,
  ...VEHICLES,
  ...MONEY,
  ...CASH,
  ...CUSTOMERS,
};
