import { z } from 'zod';
import type { PlainPhrase } from '../language/translate';

export const HELD_STEP_KINDS = [
  'start',
  'arrive',
  'attempt',
  'unload',
  'town',
  'pod',
  /** What a second proof of one delivery says was paid. */
  'money',
  'end',
] as const;
export type HeldStepKind = (typeof HELD_STEP_KINDS)[number];

export const HELD_STEP_LABELS: Record<HeldStepKind, PlainPhrase> = {
  start: 'Start Trip',
  arrive: 'Arrival',
  attempt: 'Failed attempt',
  unload: 'Unloading',
  town: 'Location',
  pod: 'Delivery',
  money: 'Second payment',
  end: 'End Trip',
};

export const VERDICTS = ['accepted', 'rejected'] as const;
export const verdictSchema = z.object({ verdict: z.enum(VERDICTS) });
export type Verdict = (typeof VERDICTS)[number];

/** What a driver sent for a time when the trip or the goods were not his. */
export const heldStepSchema = z.object({
  id: z.string(),
  kind: z.enum(HELD_STEP_KINDS),
  memberId: z.string(),
  byName: z.string(),
  /** Of the consignments that it names. */
  numbers: z.array(z.string()),
  /** The reason, the town or the receiver. */
  detail: z.string(),
  collectedPaise: z.int(),
  at: z.string(),
  enteredAt: z.string(),
  /** Null until staff decide. */
  verdict: z.enum(VERDICTS).nullable(),
  decidedBy: z.string().nullable(),
});
export type HeldStep = z.infer<typeof heldStepSchema>;
