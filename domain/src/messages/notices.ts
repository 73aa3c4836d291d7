import { ewayLapse } from '../bookings/eway-bill';
import type { Flag } from '../bookings/status';
import { formatPhone } from '../india/phone';
import { METHOD_LABELS, type PaymentMethod } from '../invoices/record';
import { t, translateKnown } from '../language/translate';
import { formatRupees } from '../money';
import { type Day, formatDay } from '../time';
import { HELD_STEP_LABELS, type HeldStepKind } from '../trips/held-steps';
import { type Cargo, describeCargo } from '../trips/stops';
import { type Lapse, lapseLabel } from '../vehicles/papers';
import { type Alert, wordAlert } from './alerts';
import { type Note, wordNote } from './notes';
import { type Coded, inWords } from './wording';

export interface NoticeWords {
  title: string;
  body: string;
}

type Goods = { number: string };
type Vehicle = { vehicleNo: string };
type Laden = Vehicle & Cargo;

export type PaymentNews = {
  amountPaise: number;
  method: PaymentMethod;
  by: string;
  /** The party who paid. */
  from?: string;
  /** The number of the invoice or consignment that it was paid on. */
  on?: string;
};

const withCargo = (title: string, cargo: Cargo): NoticeWords => ({
  title,
  body: `${describeCargo(cargo)}.`,
});

export type Crewman = Vehicle & { name: string; phone: string | null };
type Move = Laden & { city: string | null; other: Crewman };

function describeMove({ city, other: { name, phone }, ...cargo }: Move): string {
  const where = city ? t('Hand over at {city}.', { city }) : t('Agree where to meet.');
  const whom = [name, phone && formatPhone(phone)].filter(Boolean).join(', ');
  return `${describeCargo(cargo)}. ${where} ${t('Ring {whom}.', { whom })}`;
}

const FLAG_TITLES: Record<Flag, (number: string) => string> = {
  withdrawn: (number) => t('Do not deliver {number}: it is withdrawn', { number }),
  returned: (number) => t('Do not deliver {number}: it is to go back', { number }),
};

export function flagWarning(number: string, flag: Flag): string {
  return FLAG_TITLES[flag](number);
}

/** What a notification can say. */
const NOTICES = {
  booked: ({ number, city, by }: Goods & { city: string; by: string }) => ({
    title: `New booking ${number}`,
    body: `To ${city}, booked by ${by}.`,
  }),
  trip_given: (trip: Laden) =>
    withCargo(t('New trip on {vehicleNo}', { vehicleNo: trip.vehicleNo }), trip),
  load_added: (trip: Laden) =>
    withCargo(t('Added to {vehicleNo}', { vehicleNo: trip.vehicleNo }), trip),
  vehicle_changed: (trip: Laden) =>
    withCargo(t('Your trip is now on {vehicleNo}', { vehicleNo: trip.vehicleNo }), trip),
  load_moved_off: (move: Move) => ({
    title: t('Give goods to {vehicleNo}', { vehicleNo: move.other.vehicleNo }),
    body: describeMove(move),
  }),
  load_moved_on: (move: Move) => ({
    title: t('Take goods from {vehicleNo}', { vehicleNo: move.other.vehicleNo }),
    body: describeMove(move),
  }),
  goods_flagged: ({
    number,
    flag,
    reason,
  }: Goods & { flag: Flag | null; reason: string }) => ({
    title: flag
      ? flagWarning(number, flag)
      : t('{number} is to be delivered after all', { number }),
    body: translateKnown(reason),
  }),
  goods_rebooked: ({ number, next, city }: Goods & { next: string; city: string }) => ({
    title: t('{number} is now {next}', { number, next }),
    body: t('The same goods, now for {city}.', { city }),
  }),
  trip_taken: ({ vehicleNo }: Vehicle) => ({
    title: t('{vehicleNo} is no longer your trip', { vehicleNo }),
    body: t('It has gone to another driver.'),
  }),
  trip_called_off: ({ vehicleNo, reason }: Vehicle & { reason: string }) => ({
    title: t('Your trip on {vehicleNo} is called off', { vehicleNo }),
    body: translateKnown(reason),
  }),
  step_rejected: (step: Vehicle & { kind: HeldStepKind; by: string }) => ({
    title: t('{vehicleNo}: {step} rejected', {
      vehicleNo: step.vehicleNo,
      step: t(HELD_STEP_LABELS[step.kind]),
    }),
    body: t('{name} did not accept it. Please ring the office.', { name: step.by }),
  }),
  trip_left: (trip: Laden) => withCargo(`${trip.vehicleNo} has left`, trip),
  delivered: ({ number, city }: Goods & { city: string }) => ({
    title: `${number} delivered`,
    body: `Delivered at ${city}.`,
  }),
  not_delivered: ({ number, reason }: Goods & { reason: string }) => ({
    title: `${number} could not be delivered`,
    body: translateKnown(reason),
  }),
  partner_update: (
    step: Goods & { partner: string; note: Note; city: string | null }
  ) => ({
    title: `${step.number}: update from ${step.partner}`,
    body: [wordNote(step.note), step.city].filter(Boolean).join(' · '),
  }),
  eway_bill_lapsing: (bill: Goods & { expiry: Day; today: Day }) => {
    const { title, message } = ewayLapse(bill.expiry, bill.today);
    return { title: `${bill.number}: ${title}`, body: message };
  },
  paper_lapsing: (lapse: Vehicle & Lapse) => ({
    title: `${lapse.vehicleNo}: ${lapseLabel(lapse)}`,
    body: `Its last day is ${formatDay(lapse.expiry)}. Once it is renewed, enter the new date in Vehicles.`,
  }),
  paid: ({ amountPaise, method, from, on, by }: PaymentNews) => ({
    title: `${formatRupees(amountPaise, { short: true })} received`,
    body: `${METHOD_LABELS[method]}, ${[from && `from ${from}`, on && `on ${on}`].filter(Boolean).join(' ')}, recorded by ${by}.`,
  }),
  alert: ({ about, alert }: { about: string; alert: Alert }) => ({
    title: `${about} needs attention`,
    body: wordAlert(alert),
  }),
};
export type Notice = Coded<typeof NOTICES>;

export function wordNotice(notice: Notice): NoticeWords {
  return inWords(NOTICES, notice);
}

/** A notification in the reader's language. One with no code stays as it was written. */
export function withNoticeWorded<
  Row extends NoticeWords & { coded?: { code: string } | null | undefined },
>(row: Row): Row {
  return row.coded ? { ...row, ...wordNotice(row.coded as Notice) } : row;
}
