import { addressOf, type ErrorReply, type RouteInput, type RouteKey, type RouteReply } from '@padel/contract';
import type { FastifyInstance } from 'fastify';

type Input<Key extends RouteKey> = Record<string, never> extends RouteInput<Key> ? [input?: RouteInput<Key>] : [input: RouteInput<Key>];

export type Client = {
  /** Gives the reply, and throws on a refusal. */
  call<Key extends RouteKey>(key: Key, ...input: Input<Key>): Promise<RouteReply<Key>>;
  /** Gives whatever came back. */
  attempt(key: RouteKey, input?: { params?: object; query?: object; body?: unknown }): Promise<Attempt>;
};

export type Attempt = { status: number; body: unknown; error?: ErrorReply['error'] };

/** Calls the API inside this process, through all of its checks. */
export function clientOf(app: () => FastifyInstance, token?: string): Client {
  const attempt: Client['attempt'] = async (key, { params, query = {}, body } = {}) => {
    const { method, path } = addressOf(key, params);
    const response = await app().inject({
      method: method as 'GET',
      url: path,
      query: Object.fromEntries(Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]))),
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      payload: JSON.stringify(body),
    });
    const reply: unknown =
      response.body && String(response.headers['content-type']).includes('application/json') ? response.json() : response.body;
    return { status: response.statusCode, body: reply, error: (reply as Partial<ErrorReply>).error };
  };

  return {
    attempt,
    async call(key, ...[input]) {
      const { status, body, error } = await attempt(key, input as object | undefined);
      if (status >= 400) throw new Error(`${key} answered ${status} ${error?.code}: ${error?.message}`);
      return body as RouteReply<typeof key>;
    },
  };
}
