import { formatEwayBill } from '../bookings/eway-bill';
import { FLAG_LABELS, type Flag } from '../bookings/status';
import type { Succession } from '../bookings/succession';
import { FREIGHT_TERMS_LABELS, type FreightTerms } from '../bookings/terms';
import { type Counts, describeDifference } from '../godown/tally';
import { t, translateKnown } from '../language/translate';
import { formatRupees } from '../money';
import { stepLabel } from '../partners/kinds';
import { type Condition, describeLoss } from '../pods/condition';
import { type Day, formatDay } from '../time';
import { describeMisdating } from '../timeline';
import { countOf } from '../words';
import { type Coded, inWords } from './wording';

type Vehicle = { vehicleNo: string };
type Reason = { reason: string };
type Handover = Condition & { receiverName: string };

const receivedBy = (handover: Handover): string =>
  [t('Received by {name}', { name: handover.receiverName }), describeLoss(handover)]
    .filter(Boolean)
    .join(', ');

type Change<T> = [before: T, after: T];
type BookingChanges = {
  chargesPaise: Change<number>;
  terms: Change<FreightTerms>;
  payerNames: Change<string> | null;
};

function describeEdit({ chargesPaise, terms, payerNames }: BookingChanges): string {
  const changes = Object.entries({
    charges: chargesPaise.map((paise) => formatRupees(paise)),
    terms: terms.map((each) => FREIGHT_TERMS_LABELS[each]),
  }).filter(([, [before, after]]) => before !== after);
  if (payerNames) changes.push(['payer', payerNames]);
  const words = changes.map(
    ([what, [before, after]]) => `${what} changed from ${before} to ${after}`
  );
  return words.length > 0 ? `Booking edited: ${words.join('; ')}` : 'Booking edited';
}

/** What a consignment's timeline, and its leg of a trip, can say. */
const NOTES = {
  edited: describeEdit,
  party_matched: ({ typedAs, name }: Record<'typedAs' | 'name', string>) =>
    `The party entered as ${typedAs} was already saved as ${name}`,
  eway_bill_set: ({ number, expiry }: { number: string | null; expiry: Day | null }) =>
    `E-way bill ${number ? formatEwayBill(number) : 'number removed'}${expiry ? `, valid until ${formatDay(expiry)}` : ''}`,
  assigned: ({ vehicleNo }: Vehicle) => `Assigned to ${vehicleNo}`,
  moved: ({ vehicleNo }: Vehicle) => t('Moved to {vehicleNo}', { vehicleNo }),
  held_off: ({ vehicleNo, reason }: Vehicle & Reason) =>
    t('Held off {vehicleNo}: {reason}', { vehicleNo, reason }),
  called_off: ({ vehicleNo, reason }: Vehicle & Reason) =>
    t('Trip of {vehicleNo} called off: {reason}', { vehicleNo, reason }),
  left: ({ vehicleNo }: Vehicle) => `Left on ${vehicleNo}`,
  left_behind: ({ vehicleNo }: Vehicle) => t('Left behind by {vehicleNo}', { vehicleNo }),
  unloaded: ({ vehicleNo, reason }: Vehicle & Reason) =>
    t('Unloaded from {vehicleNo}: {reason}', { vehicleNo, reason }),
  unloaded_at: ({ vehicleNo, place, reason }: Vehicle & Reason & { place: string }) =>
    t('Unloaded from {vehicleNo} at {place}{reason}', {
      vehicleNo,
      place,
      reason: reason && `: ${reason}`,
    }),
  not_on_truck: ({ vehicleNo, place }: Vehicle & { place: string }) =>
    t('Not found on {vehicleNo} at {place}', { vehicleNo, place }),
  tallied: ({ vehicleNo, place, ...counts }: Vehicle & Counts & { place: string }) =>
    `Counted off ${vehicleNo} at ${place}: ${describeDifference(counts)}`,
  found: ({ count, reason }: Reason & { count: number }) =>
    `${countOf(count, 'missing package')} found${reason && `: ${reason}`}`,
  shortage_settled: ({
    claimPaise,
    reason,
    ...loss
  }: Condition & Reason & { claimPaise: number | null }) =>
    `${describeLoss(loss)}, now ${claimPaise === null ? 'delivered' : `settled as a claim of ${formatRupees(claimPaise)}`}${reason && `: ${reason}`}`,
  back_at: ({ city }: { city: string }) => `Arrived at ${city} again`,
  trip_ended: ({ vehicleNo, reason }: Vehicle & Reason) =>
    t('Trip of {vehicleNo} ended: {reason}', { vehicleNo, reason: whyAboard(reason) }),
  proof_awaited: () =>
    t('Delivered, and the proof is on its way from the driver’s phone'),
  not_delivered: ({ reason }: Reason) => t('Could not deliver: {reason}', { reason }),
  flagged: ({ flag, reason }: { flag: Flag | null } & Reason) =>
    `${flag ? t(FLAG_LABELS[flag]) : t('Back in service')}: ${reason}`,
  informed: () => 'The consignee was told that it can be collected',
  succeeded_by: ({ kind, number }: Succession) =>
    `${kind === 'return' ? 'Goes back' : 'Booked again'} as ${number}`,
  succeeds: ({ kind, number }: Succession) =>
    `${kind === 'return' ? 'Return of' : 'In place of'} ${number}`,
  received: receivedBy,
  loss: describeLoss,
  proof_attached: (proof: Handover & { isAnother: boolean }) =>
    `${proof.isAnother ? 'Another proof' : 'Proof'} of delivery attached. ${receivedBy(proof)}`,
  docket_changed: ({ from, to }: { from: string; to: string }) =>
    `Docket changed from ${from} to ${to}`,
  partner_changed: ({ from, to, docket }: { from: string; to: string; docket: string }) =>
    `Partner changed from ${from} to ${to}, docket ${docket}`,
  misdated: describeMisdating,
  partner_step: ({ status, note }: { status: string; note: string }) =>
    [stepLabel(status), note].filter(Boolean).join(': '),
};
export type CodedNote = Coded<typeof NOTES>;

/** A string is someone's own words. */
export type Note = CodedNote | string;

/** A trip ends with goods aboard and no reason only when its driver did not know of them. */
export function whyAboard(reason: string): string {
  return reason || t('The driver’s phone did not show them as aboard');
}

export function wordNote(note: Note): string {
  if (typeof note === 'string') return note;
  return inWords(
    NOTES,
    'reason' in note ? { ...note, reason: translateKnown(note.reason) } : note
  );
}
