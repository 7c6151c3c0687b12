import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config';

/** Pages get the full set. The API serves no page, so its many small replies carry only what guards data. */
export function securityHeaders({ publicUrl }: Config): onRequestHookHandler {
  // A club's server on plain HTTP must not be upgraded to an HTTPS that it lacks.
  const secure = publicUrl?.startsWith('https:') ?? false;
  const forPages = helmet({
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: false,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });

  return (request, reply, done) => {
    if (!request.routeOptions.url?.startsWith('/api/')) return forPages(request.raw, reply.raw, () => done());
    void reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
    done();
  };
}
