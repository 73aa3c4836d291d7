import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import type { Client } from './client';
import { type BookingBody, Firm, type Person, type Site } from './firm';
import { planTrip } from './trips';

type Identified = { id: string };

export interface Yard {
  firm: Firm;
  admin: Person;
  driver: Person;
  /** Two parcels of 30 kg, for Lonavla and for Mumbai. */
  near: ConsignmentDetail;
  far: ConsignmentDetail;
  /** Planned, with both parcels, on a truck that takes 100 kg. */
  trip: TripDetail;
  /** The trip as the office sees it now. */
  readTrip(trip?: Identified): Promise<TripDetail>;
  read(consignment: Identified): Promise<ConsignmentDetail>;
  /** The statuses that it has passed through. */
  moves(consignment: Identified): Promise<string[]>;
}

/** A firm with a driver and a loaded truck. */
export async function openYard(
  site: Site,
  farDetails: Partial<BookingBody> = {}
): Promise<Yard> {
  const firm = await Firm.open(site);
  const { admin } = firm;
  const driver = await firm.hire('driver');
  const near = await firm.book({ destCity: 'Lonavla' });
  const far = await firm.book(farDetails);
  const crew = { driverMemberId: driver.member.id, capacityKg: 100 };
  const trip = await planTrip(firm, [near, far], crew);
  const read: Yard['read'] = ({ id }) =>
    admin.send(bookingCalls.read, { params: { id } });
  return {
    ...{ firm, admin, driver, near, far, trip, read },
    readTrip: ({ id } = trip) => admin.send(tripCalls.read, { params: { id } }),
    moves: async (consignment) =>
      (await read(consignment)).events.flatMap(({ kind, status }) =>
        kind === 'move' ? status : []
      ),
  };
}

export async function inboxTitles(of: Client): Promise<string[]> {
  const { items } = await of.send(notificationCalls.list, { query: {} });
  return items.map(({ title }) => title);
}

export async function numbersNeedingTrip({ admin }: Firm): Promise<string[]> {
  const { items } = await admin.send(bookingCalls.list, { query: { needsTrip: 'true' } });
  return items.map(({ number }) => number).sort();
}
