import { z } from 'zod';
import { faultText } from '../language/translate';

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** An RFC 9457 problem. `detail` is written to be shown to the user as it is. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(fieldErrorSchema).optional(),
  /** On a conflict, the record as it is stored. */
  stored: z.unknown().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A request that is turned down for a reason that the user can read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extras: Pick<Problem, 'errors' | 'stored'> = {}
  ) {
    super(detail);
  }
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', faultText('{thing} not found.', { thing }));
}

export function brokenRule(code: string, detail: string): Refusal {
  return new Refusal(409, code, detail);
}

export function invalidField(path: string, message: string): Refusal {
  return new Refusal(422, 'invalid_input', message, { errors: [{ path, message }] });
}

/** The record itself, or a 404 that names what was looked for. */
export function found<T>(record: T | undefined | null, thing: string): T {
  if (record === undefined || record === null) throw notFound(thing);
  return record;
}

/** For a record that was put together from parts, each of which passed alone. */
export function validated<T>(schema: z.ZodType<T>, record: unknown): T {
  const { data, error } = schema.safeParse(record);
  const [issue] = error?.issues ?? [];
  if (issue) throw invalidField(issue.path.join('.'), issue.message);
  return data as T;
}
