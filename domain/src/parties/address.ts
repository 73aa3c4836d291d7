import { nameKey } from '../bookings/route';
import type { Party } from './calls';

/** The address with its city, unless whoever typed it ended it with the city already. */
export function addressOf({ address, city }: Pick<Party, 'address' | 'city'>): string {
  const withoutPin = nameKey(address).replace(/[\s,.-]{0,9}(\d{3} ?\d{3})?$/, '');
  if (withoutPin.endsWith(nameKey(city))) return address;
  return address ? `${address.replace(/,$/, '')}, ${city}` : city;
}
