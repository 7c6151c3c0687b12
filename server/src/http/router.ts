import { errorReply, id, routes, text, type PathParams, type Route, type RouteKey, type RouteOf } from '@padel/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { Access, Caller } from '../access';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Parsed<Key extends RouteKey, Part extends string> = RouteOf<Key> extends Record<Part, infer Schema> ? z.output<Schema> : unknown;

export type Call<Key extends RouteKey> = {
  caller: RouteOf<Key>['access'] extends 'user' | 'scorer' ? Caller : null;
  params: PathParams<Key>;
  query: Parsed<Key, 'query'>;
  body: Parsed<Key, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export type Reply<Key extends RouteKey> = Parsed<Key, 'reply'>;

/** Serves one route of the contract. Its input is validated and its access rule has passed before the handler runs. */
export type Router = <Key extends RouteKey>(
  key: Key,
  handler: (call: Call<Key>) => Promise<Reply<Key>>,
  options?: Pick<RouteShorthandOptions, 'bodyLimit' | 'config'>,
) => void;

function paramsOf(path: string): z.ZodObject | undefined {
  const names = path.match(/(?<=:)\w+/g);
  return names ? z.object(Object.fromEntries(names.map((name) => [name, /^id$|Id$/.test(name) ? id : text(100)]))) : undefined;
}

export function createRouter(app: FastifyInstance, access: Access): Router {
  app.decorateRequest('caller', null);

  return (key, handler, options) => {
    const route: Route = routes[key];
    const [method, path = ''] = key.split(' ');
    const status = route.status ?? 200;
    const input = { params: route.params ?? paramsOf(path), querystring: route.query, body: route.body };
    app.route({
      ...options,
      method: method as HTTPMethods,
      url: `/api${path}`,
      schema: {
        ...Object.fromEntries(Object.entries(input).filter(([, schema]) => schema)),
        summary: route.summary,
        security: route.access === 'public' ? [] : [{ bearer: [] }],
        response: { ...(route.reply && { [status]: route.reply }), '4xx': errorReply },
      },
      async onRequest(request) {
        request.caller = await access.admit(route.access, request.headers.authorization);
      },
      async handler(request, reply) {
        const { caller, params, query, body } = request;
        if (route.match) await access.requireMatchRole(caller, (params as { id: string }).id, route.match);
        reply.status(status);
        return handler({ caller, params, query, body, request, reply } as Call<typeof key>);
      },
    });
  };
}
