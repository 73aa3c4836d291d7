import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '@lorrybook/domain/api/problem';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_FOLDER } from '../folders';

const HAS_CONTENT_HASH = /[.-][\da-f]{32}[.@]/;

/** Serves the app's web build. Its own routes, like `/app/bookings/…`, all open the one page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_APP_FOLDER,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('vary', 'accept-encoding');
      const lasting = HAS_CONTENT_HASH.test(path);
      response.setHeader(
        'cache-control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache'
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const path = request.url.split('?')[0] ?? '';
    if (extname(path) || request.method !== 'GET') throw notFound('File');
    return reply.sendFile('index.html');
  });
}
