import { z } from 'zod';
import { dayField, requiredText, textField } from '../api/fields';
import type { FieldError } from '../api/problem';
import { parseDecimal } from '../money';

const CUSTOM_FIELD_TYPES = ['text', 'number', 'date'] as const;
const keyField = z.string().regex(/^[A-Za-z0-9][\w-]{0,39}$/, 'Use letters and digits');

export const customFieldSchema = z.object({
  key: keyField,
  label: requiredText('a label', 40),
  type: z.enum(CUSTOM_FIELD_TYPES),
});
export type CustomField = z.infer<typeof customFieldSchema>;

/** A null clears a value. A key that is left out keeps what is stored. */
export const customValuesSchema = z
  .record(keyField, z.union([textField(200), z.number(), z.null()]))
  .refine((values) => Object.keys(values).length <= 100, 'Use at most 100 fields');
export type CustomValues = z.infer<typeof customValuesSchema>;

/** A number where that reads back as it was typed. `004512` and twenty digits stay text. */
export function customNumber(typed: string): number | string {
  return parseDecimal(typed)?.toString() === typed ? Number(typed) : typed;
}

const VALUE_RULES = {
  text: z.string('Enter text'),
  number: z.custom(
    (value) => typeof value === 'number' || parseDecimal(String(value).trim()) !== null,
    'Enter a number'
  ),
  date: dayField,
};

/** A value whose field has been removed passes, since a phone may have queued it before. */
export function customValueErrors(
  fields: readonly CustomField[],
  values: CustomValues
): FieldError[] {
  return fields.flatMap(({ key, type }) => {
    const value = Object.hasOwn(values, key) ? values[key] : null;
    const issue = VALUE_RULES[type].nullable().safeParse(value).error?.issues[0];
    return issue ? [{ path: `custom.${key}`, message: issue.message }] : [];
  });
}
