import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import swagger from '@fastify/swagger';
import { notFound } from '@lorrybook/domain/api/problem';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { callCounter } from '../http/call-limit';
import { loggerOptions } from '../http/logging';
import { sendProblem } from '../http/problems';
import { Router } from '../http/router';
import { applySchemas } from '../http/schemas';
import { serveWebApp } from '../http/web-app';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { CAPABILITIES } from './capabilities';

const CONTENT_POLICY = {
  'default-src': ["'self'"],
  // React Native for the web writes its styles at run time.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

const DATA_HEADERS = [
  'cache-control',
  'x-content-type-options',
  'strict-transport-security',
];

/** Helmet sets the same headers on every answer, so it is run once and not for each ping. */
function securityHeaders({ PUBLIC_URL }: Settings): [name: string, value: unknown][] {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ?? false,
  })(response.req, response, () => {});
  return Object.entries({ ...response.getHeaders(), 'cache-control': 'no-store' });
}

export function createApp(settings: Settings): FastifyInstance {
  return Fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.TRUST_PROXY ?? 'loopback',
    bodyLimit: 1024 * 1024,
    // Long enough for a photo over 2G.
    requestTimeout: 15 * 60_000,
    frameworkErrors: sendProblem,
  });
}

export async function mountRoutes(
  app: FastifyInstance,
  services: Services
): Promise<void> {
  applySchemas(app);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(({ method, url }, reply) => {
    // A link that is typed or passed on often gains a last slash.
    const link = url.replace(/^(\/\w[^?]{0,300})\/(?=\?|$)/, '$1');
    if (method === 'GET' && link !== url) return reply.redirect(link);
    throw notFound('Call');
  });
  app.decorateRequest('caller', null);
  const forPages = securityHeaders(services.settings);
  // The rest only tell a browser how to treat a page, and they would outweigh most answers.
  const forData = forPages.filter(([name]) => DATA_HEADERS.includes(name));
  app.addHook('onSend', (_request, reply, payload, done) => {
    const isData = String(reply.getHeader('content-type')).startsWith('application/json');
    for (const [name, value] of isData ? forData : forPages)
      if (!reply.hasHeader(name)) reply.header(name, value);
    // The app sets its clock by this, and knows by it that our server answered.
    reply.header('x-server-time', services.now().getTime());
    done(null, payload);
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lorrybook', version: '0.1.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  const countCall = callCounter(services.settings.CALLS_PER_MINUTE);
  for (const addRoutes of CAPABILITIES) {
    await app.register(async (scope) =>
      addRoutes(new Router(scope, services, countCall))
    );
  }
  await app.register(serveWebApp, { prefix: '/app' });
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
}
