import { z } from 'zod';
import { type Day, formatDay, indianDay } from '../time';

export const followUpSchema = z.object({
  remindedAt: z.string().nullable(),
  /** It lapses once every bill that was due by that day is settled. */
  promisedOn: z.string().nullable(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export function isPromiseBroken({ promisedOn }: FollowUp, today: Day): boolean {
  return promisedOn !== null && promisedOn < today;
}

/** `Reminded 3 Jan 2027 · Promised by 10 Jan 2027`, or nothing. */
export function describeFollowUp(followUp: FollowUp, today: Day): string {
  const { remindedAt, promisedOn } = followUp;
  const promise = isPromiseBroken(followUp, today) ? 'Missed promise of' : 'Promised by';
  return [
    remindedAt && `Reminded ${formatDay(indianDay(remindedAt))}`,
    promisedOn && `${promise} ${formatDay(promisedOn)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
