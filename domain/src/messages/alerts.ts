import type { Flag } from '../bookings/status';
import { formatRupees } from '../money';
import { type Condition, describeLoss } from '../pods/condition';
import { formatInstant } from '../time';
import { describeMisdating, type Misdating } from '../timeline';
import { whyAboard } from './notes';
import { type Coded, inWords, listNumbers } from './wording';

type Step = { by: string; at: string };
type Goods = { numbers: string[] };

/** How the load that left differs from the one that the office had entered. */
export type LoadDifferences = {
  addedLate: string[];
  regained: string[];
  disputed: string[];
};

const UNAWARE = 'without having seen the office’s changes';

const did = (verb: string, { by, at }: Step): string =>
  `${by} ${verb} on ${formatInstant(at)}`;

const listed = (label: string, numbers: string[]): string | false =>
  numbers.length > 0 && `${label}: ${listNumbers(numbers)}.`;

/** What can need the staff's attention on a trip or a delivery. */
const ALERTS = {
  started_unaware: (
    start: Step & LoadDifferences & { wasCalledOff: boolean; wasReplaced: boolean }
  ) =>
    [
      `${did('started this trip', start)} ${UNAWARE}.`,
      start.wasCalledOff && 'It had been called off, and is running.',
      start.wasReplaced && 'It had gone to another driver, and is theirs again.',
      listed('Added too late, and now in need of a trip', start.addedLate),
      listed('Taken off too late, and back on this trip', start.regained),
      listed('On the driver’s list, but recorded elsewhere', start.disputed),
    ]
      .filter(Boolean)
      .join(' '),
  started_replaced: (start: Step) =>
    `${did('started this trip', start)}, but it is with another driver now.`,
  left_with_other_list: ({ by, numbers }: { by: string } & Goods) =>
    `${by} left with a different list from the office’s. Check ${listNumbers(numbers)}.`,
  driver_gone: ({ name, isRunning }: { name: string; isRunning: boolean }) =>
    isRunning
      ? `${name} is no longer on your staff, but has this running trip, and can send nothing more for it. Change its driver.`
      : `${name} is no longer on your staff. Give this trip another driver.`,
  vehicle_shared: ({ vehicleNo, driver }: { vehicleNo: string; driver: string }) =>
    `The same vehicle is on another running trip: ${vehicleNo} with ${driver}. End that one if it is over.`,
  arrived_unaware: (step: Step & Goods) =>
    `${did(`arrived with ${listNumbers(step.numbers)}`, step)}, ${UNAWARE}.`,
  attempted_unaware: (step: Step & Goods) =>
    `${did(`could not deliver ${listNumbers(step.numbers)}`, step)}, ${UNAWARE}.`,
  unloaded_unaware: ({ by, numbers, reason }: { by: string; reason: string } & Goods) =>
    `${by} unloaded ${listNumbers(numbers)} ${UNAWARE}: ${reason}`,
  tally_differs: ({ place, numbers }: { place: string } & Goods) =>
    `The count at ${place} differs from the challan for ${listNumbers(numbers)}.`,
  delivered_unaware: (step: Step & { number: string; flag: Flag | null }) =>
    `${did(`delivered ${step.number}`, step)}, ${UNAWARE}.${step.flag ? ` It was ${step.flag}.` : ''}`,
  delivered_twice: (step: Step & { number: string }) =>
    `${did(`delivered ${step.number}`, step)}, but it had a proof already. Both are kept.`,
  paid_twice: (step: Step & { number: string; amountPaise: number }) =>
    `${did(`took ${formatRupees(step.amountPaise)} for ${step.number}`, step)}, but an earlier proof had its money already. It is not counted until you say that it was paid twice.`,
  unpaid: (due: { number: string; amountPaise: number; chargedPaise: number }) =>
    `${due.number} was delivered with ${formatRupees(due.amountPaise)} of its To Pay unpaid. Record the money when it comes.`,
  not_delivered: ({ number, reason }: { number: string; reason: string }) =>
    `${number} could not be delivered (${reason}). Try again, send it out on another trip, or return it.`,
  stranded: ({ numbers }: Goods) =>
    `Unloaded on the way, and still in need of a trip: ${listNumbers(numbers)}.`,
  delivered_with_loss: (loss: Condition & { number: string }) =>
    `${loss.number} was delivered with ${describeLoss(loss)}.`,
  partner_delivered_flagged: (goods: { partner: string; number: string; flag: Flag }) =>
    `${goods.partner} says that ${goods.number} is delivered, but it is ${goods.flag}. It has not been marked delivered.`,
  misdated: ({ by, numbers, ...fault }: Misdating & Goods & { by: string | null }) =>
    `Check the time of a step from ${by ?? 'the partner'}${numbers.length > 0 ? ` for ${listNumbers(numbers)}` : ''}. ${describeMisdating(fault)}.`,
  step_held: ({ by }: { by: string }) =>
    `${by} sent a step for a time when the trip or the goods were not theirs. Accept or reject it.`,
  ended_replaced: (end: Step & { reason: string }) =>
    `${did('ended this trip', end)}, but it is with another driver now.${end.reason && ` Their reason: ${end.reason}`}`,
  proof_awaited: ({ numbers }: Goods) =>
    `The driver has delivered ${listNumbers(numbers)}, and the proof is on its way from the phone. No other trip is needed.`,
  ended_with_goods: ({ numbers, reason }: Goods & { reason: string }) =>
    `Ended with goods aboard, which now need a trip: ${listNumbers(numbers)}. ${whyAboard(reason)}`,
};
export type Alert = Coded<typeof ALERTS>;

export function wordAlert(alert: Alert): string {
  return inWords(ALERTS, alert);
}
