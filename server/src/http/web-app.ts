import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|_expo|assets|\.well-known)\//;

/** Serves the web build, and its page for every address that is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url);
    if (isScreen) return reply.sendFile('index.html');
    throw new ApiError('not_found', 'No such route. /api/openapi.json lists them all.');
  });
}
