import { type Day, daysBetween, formatDay } from '../time';
import { countOf } from '../words';

/** Each is the field that holds the paper's last valid day. */
export const PAPERS = [
  'insuranceExpiry',
  'permitExpiry',
  'fitnessExpiry',
  'pucExpiry',
] as const;
export type PaperName = (typeof PAPERS)[number];

export const PAPER_LABELS: Record<PaperName, string> = {
  insuranceExpiry: 'Insurance',
  permitExpiry: 'Permit',
  fitnessExpiry: 'Fitness',
  pucExpiry: 'PUC',
};

export const FIRST_REMINDER_DAYS = 30;
export const LAST_REMINDER_DAYS = 7;

export type Lapse = { paper: PaperName; expiry: Day; daysLeft: number };

/** The papers that have lapsed or soon will, the most urgent first. */
export function lapsesOf(
  vehicle: Partial<Record<PaperName, Day | null>>,
  today: Day
): Lapse[] {
  return PAPERS.flatMap((paper) => {
    const expiry = vehicle[paper];
    return expiry ? { paper, expiry, daysLeft: daysBetween(today, expiry) } : [];
  })
    .filter(({ daysLeft }) => daysLeft <= FIRST_REMINDER_DAYS)
    .sort((one, other) => one.daysLeft - other.daysLeft);
}

export function lapseLabel({ paper, expiry, daysLeft }: Lapse): string {
  const name = PAPER_LABELS[paper];
  if (daysLeft < 0) return `${name} lapsed on ${formatDay(expiry)}`;
  return `${name} lapses ${daysLeft === 0 ? 'tonight' : `in ${countOf(daysLeft, 'day')}`}`;
}
