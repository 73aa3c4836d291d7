import { Refusal } from '@lorrybook/domain/api/problem';
import { faultText } from '@lorrybook/domain/language/translate';
import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

/** Counts a user's call, and throws if it is one too many. */
export type CallCounter = (userId: string, reply: FastifyReply) => Promise<unknown>;

/** Stops one user's runaway script from taking the server. */
export function callCounter(perMinute: number): CallCounter {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (userId, reply) =>
    limiter.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      reply.header('retry-after', Math.max(Math.ceil(msBeforeNext / 1000), 1));
      throw new Refusal(
        429,
        'rate_limited',
        faultText('Too many calls. Try again in a minute.')
      );
    });
}
