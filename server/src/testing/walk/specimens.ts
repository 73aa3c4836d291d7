import { ACCOUNTS } from './accounts';
import { BOOKINGS } from './bookings';
import { CASH } from './cash';
import { CUSTOMERS } from './customers';
import { MONEY } from './money';
import type { Specimen } from './specimen';
import { TRIPS } from './trips';
import { VEHICLES } from './vehicles';

/** One entry for each route. The access test fails for a route that has none. */
export const SPECIMENS: Record<string, Specimen> = {
  ...ACCOUNTS,
  ...BOOKINGS,
  ...TRIPS,
  ...VEHICLES,
  ...MONEY,
  ...CASH,
  ...CUSTOMERS,
};
