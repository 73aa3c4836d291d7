import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError extends Error {
  code?: string;
  constraint?: string;
  severity?: string;
}

/** The driver's own error. Drizzle's wrapper around it quotes the query's values. */
export function driverError(error: unknown): DriverError {
  return (error instanceof DrizzleQueryError ? error.cause : error) as DriverError;
}

/** For `.catch`: turns the breach of one named constraint into a refusal. */
export function refuseBreach(
  constraint: string,
  refusal: Refusal
): (error: unknown) => never {
  return (error) => {
    throw driverError(error).constraint === constraint ? refusal : error;
  };
}

// Lost connections, shutdowns, exhausted resources, deadlocks and failures to serialise.
const PASSING = /^(08|53|57P|58|40|ECONN|EPIPE|ETIMEDOUT)/;
const LOST_CONNECTION =
  /connection (terminated|error)|timeout exceeded when trying to connect/i;

/** What a database fault means to the caller, where it is more than a bug of ours. */
export function databaseRefusal(error: unknown): Refusal | undefined {
  const { code = '', message } = driverError(error);
  if (code === '53100' || code === 'ENOSPC') {
    return new Refusal(
      503,
      'disk_full',
      faultText("The server's disk is full, so nothing was saved. Try again later.")
    );
  }
  if (PASSING.test(code) || LOST_CONNECTION.test(message)) {
    return new Refusal(
      503,
      'database_unavailable',
      faultText('The database is busy or restarting. Try again.')
    );
  }
  if (code === '23505') return new Refusal(409, 'duplicate', 'This already exists.');
  if (code === '23503') {
    return new Refusal(
      409,
      'missing_reference',
      'This refers to a record that is missing or in use.'
    );
  }
  if (code.startsWith('22')) {
    const detail = 'A value is out of range or not of the right kind.';
    return new Refusal(400, 'invalid_input', detail, {
      errors: [{ path: '', message: detail }],
    });
  }
  return undefined;
}
