import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import { driverError } from '../db/faults';
import type { Settings } from '../settings';

/** JSON lines that hold routes and fault codes, and never a URL, a token or a user's data. */
export function loggerOptions({ LOG_LEVEL }: Settings): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err(error: Error) {
        const { name, message, code, stack = '', cause } = driverError(error);
        const causeCode = (cause as NodeJS.ErrnoException | undefined)?.code;
        return { type: name, message, code, causeCode, stack };
      },
    },
  };
}
