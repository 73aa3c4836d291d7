import { z } from 'zod';
import { someOf } from '../words';

/** For each code, how its values are put into words. A stored code is never renamed or dropped. */
type Wording<Words> = Record<string, (values: never) => Words>;

/** What happened, as it is stored: one of a wording's codes, with that code's values. */
export type Coded<W> = {
  [Code in keyof W]: W[Code] extends (values: infer Values) => unknown
    ? { code: Code } & Values
    : never;
}[keyof W];

export function inWords<W extends Wording<unknown>>(
  wording: W,
  coded: Coded<W> & { code: keyof W }
): ReturnType<W[keyof W]> {
  return wording[coded.code]?.(coded as never) as ReturnType<W[keyof W]>;
}

/** Stands beside a sentence in an answer. Null where the sentence was typed, or stored as text. */
export const codedSchema = z.looseObject({ code: z.string() }).nullish();

/** Consignment numbers: `PUN-26-000001, PUN-26-000002 and 3 more`. */
export function listNumbers(numbers: readonly string[]): string {
  return someOf([...numbers].sort());
}
