import type { z } from 'zod';
import type { StaleOn } from './changes';

/**
 * Who may make a call: anyone, any signed-in person, any active member of a company,
 * its admins and operators, or its admins alone.
 */
export type Access = 'public' | 'user' | 'member' | 'staff' | 'admin';

/** One HTTP call. The server validates and documents it, and the app calls it, from this. */
export interface Call {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The changes after which a screen that shows the answer fetches it again. */
  staleOn?: readonly StaleOn[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out where the answer is a file, a page or nothing. */
  answer?: z.ZodType;
  /** The status of a success, if not 200. */
  status?: number;
}

/** A read that answers with data must say what makes it stale, if only `staleOn: []`. */
type Declared = Call &
  (
    | { method: Exclude<Call['method'], 'GET'> }
    | { answer?: undefined }
    | Required<Pick<Call, 'staleOn'>>
  );

export function defineCall<const C extends Declared>(call: C): C {
  return call;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type CallInput<C extends Call> = {
  [K in Part & keyof C]: z.input<C[K]>;
};

export type CallBody<C extends Call> = z.input<C['body']>;

/** What a handler receives, once validated. */
export type CallArguments<C extends Call> = {
  [K in Part & keyof C]: z.output<C[K]>;
};

export type CallAnswer<C extends Call> = C extends { answer: z.ZodType }
  ? z.output<C['answer']>
  : unknown;
