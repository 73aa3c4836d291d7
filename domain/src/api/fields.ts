import { z } from 'zod';
import { gstinFault, tidyGstin } from '../india/gstin';
import { tidyPhone } from '../india/phone';
import { isStateCode } from '../india/states';
import { faultText } from '../language/translate';
import { formatKg } from '../words';

/** ₹100 crore: above any real charge, and far below where sums stop being exact. */
export const MAX_PAISE = 100_000_000_000;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function textField(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, faultText('Use at most {max} characters', { max }))
    .refine(
      (text) => !UNSTORABLE.test(text),
      faultText('Remove the unreadable character')
    );
}

export function requiredText(what: string, max: number): z.ZodString {
  return textField(max).min(1, `Enter ${what}`);
}

export const reasonField = requiredText('a reason', 400);

export function idField(message = 'Not a valid id'): z.ZodGUID {
  return z.guid(message).toLowerCase();
}

export const idParams = z.object({ id: idField() });

export const paiseField = z
  .int(faultText('Enter an amount in rupees and paise'))
  .min(0, faultText('Enter 0 or more'))
  .max(MAX_PAISE, faultText('Enter at most ₹100 crore'));

export const MAX_WEIGHT_KG = 50_000;

export function kilogramsField(mostKg: number): z.ZodNumber {
  return z
    .number('Enter the weight')
    .positive('Weight must be above 0')
    .max(mostKg, `Weight must be at most ${formatKg(mostKg)}`)
    .multipleOf(0.001, 'Use at most three decimals');
}

const inThisCentury = (text: string): boolean => text.startsWith('20');

export const dayField = z.iso
  .date('Enter a date')
  .refine(inThisCentury, 'Enter a year from 2000 to 2099');

/** Any ISO 8601 time with a zone, as it was written. */
export const zonedTimeField = z.iso
  .datetime({ offset: true, abort: true, error: 'Enter an ISO 8601 time with its zone' })
  .refine(inThisCentury, 'Enter a year from 2000 to 2099');

/** The same, read as UTC so that two of them compare as text. */
export const instantField = zonedTimeField.overwrite(
  (text) => new Date(text).toJSON() ?? text
);

/** When a step happened. The rule for it is `dateStep`. */
export const timingFields = z.object({
  /** It may be days before the step is sent. */
  at: instantField.optional(),
  /** It comes from a phone's queue, where nobody can correct `at`, so that is never refused. */
  queued: z.boolean().optional(),
});
export type Timing = z.output<typeof timingFields>;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, faultText('Enter an e-mail address, like name@example.com'));

export const phoneField = z
  .string()
  .max(30)
  .overwrite(tidyPhone)
  .regex(/^\d{10}$/, faultText('Enter a 10-digit phone number'));

export const gstinField = z
  .string()
  .max(40)
  .overwrite(tidyGstin)
  .superRefine((gstin, context) => {
    const message = gstinFault(gstin);
    if (message) context.addIssue({ code: 'custom', message });
  });

export const stateCodeField = z.string().refine(isStateCode, 'Choose a state');
