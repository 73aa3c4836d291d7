import { randomUUID } from 'node:crypto';
import type { CallInput } from '@lorrybook/domain/api/call';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { type Pod, podCalls } from '@lorrybook/domain/pods/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { driverLinkCalls } from '@lorrybook/domain/trips/driver-link';
import type { TripDetail } from '@lorrybook/domain/trips/record';
import { Client } from './client';
import type { BookingBody, Firm } from './firm';
import { PHOTO, SIGNATURE } from './pictures';

type Identified = { id: string };
type Step<Name extends 'start' | 'arrive' | 'end'> = Partial<
  CallInput<(typeof tripCalls)[Name]>['body']
>;
type TripBody = CallInput<typeof tripCalls.create>['body'];
export type PodBody = Partial<CallInput<typeof podCalls.create>['body']> & {
  /** Null leaves the file out. */
  photo?: Uint8Array | null;
  signature?: Uint8Array | null;
};

/** With no `driverMemberId` the admin drives, and can run one trip at a time. */
export function tripBody(
  firm: Firm,
  load: readonly Identified[],
  details: Partial<TripBody> = {}
): TripBody {
  return {
    id: randomUUID(),
    vehicleNo: 'MH12AB1234',
    driverMemberId: firm.admin.member.id,
    consignmentIds: load.map(({ id }) => id),
    ...details,
  };
}

/** Pass as a trip's details to run any number of trips at once under the admin. */
export const HIRED = { hiredDriverName: 'Baldev Singh', hiredDriverPhone: '9814012345' };

export function planTrip(
  firm: Firm,
  load: readonly Identified[],
  details: Partial<TripBody> = {}
): Promise<TripDetail> {
  return firm.admin.send(tripCalls.create, { body: tripBody(firm, load, details) });
}

/** A hired driver with a new link to this trip. */
export async function byLink(firm: Firm, { id }: Identified): Promise<Client> {
  const { token } = await firm.admin.send(driverLinkCalls.create, { params: { id } });
  return new Client(firm.site.url, { token, refreshToken: token });
}

/** The input of a write on one record, under a new client id. */
export function on<const Body extends object>(
  { id }: Identified,
  body?: Body
): { params: Identified; body: Identified & Body } {
  return { params: { id }, body: { id: randomUUID(), ...(body as Body) } };
}

export function startTrip(
  by: Client,
  trip: Identified,
  step: Step<'start'> = {}
): Promise<TripDetail> {
  return by.send(tripCalls.start, on(trip, step));
}

export function arriveTrip(
  by: Client,
  trip: Identified,
  step: Step<'arrive'> = {}
): Promise<TripDetail> {
  return by.send(tripCalls.arrive, on(trip, step));
}

export function endTrip(
  by: Client,
  trip: Identified,
  step: Step<'end'> = {}
): Promise<TripDetail> {
  return by.send(tripCalls.end, on(trip, step));
}

export function podInput(
  { id }: Identified,
  { photo = PHOTO, signature = SIGNATURE, ...details }: PodBody = {}
): { params: Identified; body: FormData } {
  const body = new FormData();
  const fields = { id: randomUUID(), receiverName: 'Sunil Naik', ...details };
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) body.append(name, String(value));
  }
  for (const [name, bytes] of Object.entries({ photo, signature })) {
    if (bytes) body.append(name, new Blob([new Uint8Array(bytes)]), name);
  }
  return { params: { id }, body };
}

export function deliver(
  by: Client,
  consignment: Identified,
  details: PodBody = {}
): Promise<Pod> {
  return by.send(podCalls.create, podInput(consignment, details));
}

/** A booking that has left on a hired truck of its own. */
export async function bookInTransit(
  firm: Firm,
  details: Partial<BookingBody> = {}
): Promise<ConsignmentDetail> {
  const { id } = await firm.book(details);
  await startTrip(firm.admin, await planTrip(firm, [{ id }], HIRED));
  return firm.admin.send(bookingCalls.read, { params: { id } });
}

export async function bookDelivered(
  firm: Firm,
  details: Partial<BookingBody> = {}
): Promise<ConsignmentDetail> {
  const { id } = await bookInTransit(firm, details);
  await deliver(firm.admin, { id });
  return firm.admin.send(bookingCalls.read, { params: { id } });
}
