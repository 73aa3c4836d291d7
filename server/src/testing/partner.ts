import { randomUUID } from 'node:crypto';
import { callUrl } from '@lorrybook/domain/api/url';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import {
  type NewPartner,
  type PartnerEvent,
  partnerCalls,
  type SavedPartner,
} from '@lorrybook/domain/partners/calls';
import type { BookingBody, Firm } from './firm';

export function addPartner(
  firm: Firm,
  details: Partial<NewPartner> = {}
): Promise<SavedPartner> {
  return firm.admin.send(partnerCalls.create, {
    body: { id: randomUUID(), name: 'Malabar Express', mode: 'api', ...details },
  });
}

/** Books a parcel and hands it over. Gives its id. */
export async function bookWithPartner(
  firm: Firm,
  partnerId: string,
  partnerDocket: string,
  details: Partial<BookingBody> = {}
): Promise<string> {
  const { id } = await firm.book(details);
  await firm.admin.send(bookingCalls.changeStatus, {
    params: { id },
    body: { id: randomUUID(), status: 'handed_to_partner', partnerId, partnerDocket },
  });
  return id;
}

/** Calls the webhook as the partner's own system would. */
export function sendPartnerEvent(
  { site }: Firm,
  { id, secret }: Pick<SavedPartner, 'id' | 'secret'>,
  event: Partial<PartnerEvent>
): Promise<Response> {
  const usual = { eventId: randomUUID(), status: 'delivered', at: new Date() };
  return fetch(site.url + callUrl(partnerCalls.sendEvent, { params: { id } }), {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ...usual, ...event }),
  });
}
