import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Config } from '../config';
import { allowListed, inputParser } from './compiled';
import { asApiError, invalidInput } from './errors';
import { securityHeaders } from './security-headers';

const BODY_LIMIT = 1024 * 1024;
const CALLS_PER_MINUTE = { player: 6000, address: 30_000 };

/** Drizzle's own message lists the statement's values, which may be private; its cause does not. */
function loggable(error: Error): { type: string; message: string; stack: string } {
  const { name, message, stack = '' } = 'params' in error && error.cause instanceof Error ? error.cause : error;
  return { type: name, message, stack };
}

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const answer = asApiError(error);
  if (answer.statusCode >= 500) request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  void reply.status(answer.statusCode).type('application/json').send(answer.toReply());
}

/** Many clients name JSON as the type of every call, also of one that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

/** A Fastify with validation, errors, limits and headers set up, and no routes yet. */
export async function createFastify(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    trustProxy: (_address, hop) => hop < config.trustedProxies,
    frameworkErrors: sendError,
    forceCloseConnections: 'idle',
    logger: {
      level: config.logLevel,
      // Paths hold link tokens, so the log names the route instead.
      serializers: { err: loggable, req: (request) => ({ method: request.method, url: request.routeOptions?.url }) },
    },
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'input' }) => (data) => {
    const result = inputParser(schema).safeParse(data);
    return result.success ? { value: result.data } : { error: invalidInput(result.error, httpPart) };
  });
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data) =>
        JSON.stringify(allowListed(schema, data)),
  );
  app.setErrorHandler(sendError);
  acceptEmptyJson(app);

  app.addHook('onRequest', securityHeaders(config));
  // Calls carry a bearer token and no cookie, so another origin gains nothing by making them.
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 86_400 });
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.userId ?? request.ip,
    max: (request) => (request.caller ? CALLS_PER_MINUTE.player : CALLS_PER_MINUTE.address),
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Padel Scoring Social', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  return app;
}
