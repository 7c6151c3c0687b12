import type { ErrorReply, RouteInput, RouteKey, RouteReply } from '@padel/contract';
import { addressOf } from '@padel/contract/address';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { serverUrl } from './server';
import { createSignal } from './signal';

/** Plain data, so that it can sit in the store. `status` is 0 when no reply came. */
export type ApiError = ErrorReply['error'] & { status: number };

/** The signed-in player's bearer token. */
export const sessionToken = createSignal<string | null>(null);

/** The last token that the server turned down. */
export const refusedToken = createSignal<string | null>(null);

/** The client for what the contract cannot describe, such as a file. Paths begin with `/api`. */
export const http = axios.create({ timeout: 15_000, paramsSerializer: { indexes: null } });

http.interceptors.request.use(
  (config) => {
    const token = sessionToken.get();
    config.baseURL ??= serverUrl();
    if (token && !config.headers.has('Authorization')) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (error: unknown) => {
  // By our own code and not by the status alone: a captive portal can answer 401 too.
  if (isAxiosError(error) && toApiError(error).code === 'unauthorized') {
    refusedToken.set(String(error.config?.headers.Authorization).replace('Bearer ', ''));
  }
  throw error;
});

/** A route's input may be left out when nothing in it is required. */
export type InputOf<Key extends RouteKey> = Record<string, never> extends RouteInput<Key> ? RouteInput<Key> | void : RouteInput<Key>;

/** `token` replaces the player's, as for a watch. */
export type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'baseURL'> & { token?: string };

const unreachable: ApiError = { status: 0, code: 'network', message: 'The server could not be reached' };

/** Calls a route of the contract. It rejects with an `ApiError`. */
export async function request<Key extends RouteKey>(
  key: Key,
  input?: InputOf<Key>,
  options: RequestOptions = {},
): Promise<RouteReply<Key>> {
  const { params, query, body } = (input ?? {}) as { params?: object; query?: object; body?: unknown };
  const { token, ...config } = options;
  const { method, path } = addressOf(key, params);
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  try {
    const reply = await http.request({
      ...config,
      method,
      url: path,
      params: query,
      data: body ?? (/^P/.test(method) ? {} : undefined),
      headers,
    });
    // A Wi-Fi sign-in page answers 200 with HTML, which must not pass for the server's answer.
    if (String(reply.headers['content-type']).includes('text/html')) throw unreachable;
    return reply.data as RouteReply<Key>;
  } catch (error) {
    throw toApiError(error);
  }
}

export function toApiError(error: unknown): ApiError {
  if (isAxiosError<Partial<ErrorReply> | undefined>(error)) {
    const reply = error.response;
    if (reply?.data?.error?.code) return { ...reply.data.error, status: reply.status };
    // A proxy in front of the server may refuse a large body itself. Any other answer is not the server's.
    return reply?.status === 413 ? { status: 413, code: 'too_large', message: error.message } : unreachable;
  }
  const { status = -1, code = 'unknown', message = '', field } = (error ?? {}) as Partial<ApiError>;
  return { status, code, message, field };
}

export function isUnreachable(error: unknown): boolean {
  return [0, 503].includes(toApiError(error).status);
}

/** The server says that it does not exist, or not for this player. */
export function isGone(error: unknown): boolean {
  return [403, 404, 410].includes(toApiError(error).status);
}
