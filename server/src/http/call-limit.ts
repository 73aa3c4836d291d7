import { Refusal } from '@lorrybook/domain/api/problem';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

/** Stops one user's runaway script from taking the server. Call it before routes are added. */
export function limitCalls(app: FastifyInstance, perMinute: number): void {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });

  async function count({ caller }: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (!caller) return;
    await limiter.consume(caller.user.id).catch(({ msBeforeNext }: RateLimiterRes) => {
      reply.header('retry-after', Math.max(Math.ceil(msBeforeNext / 1000), 1));
      throw new Refusal(429, 'rate_limited', 'Too many calls. Try again in a minute.');
    });
  }

  // `preParsing` comes after the access check, which names the caller, and before the body is read.
  app.addHook('onRoute', (route) => {
    const { method, path } = trackingCalls.sendPings;
    if (route.method === method && route.url === path) return;
    route.preParsing = [count, route.preParsing ?? []].flat();
  });
}
