import type { z } from 'zod';

/**
 * Who may call a route: anyone, a signed-in phone or browser, those and a paired watch,
 * or the operator's command line.
 */
export type Audience = 'public' | 'user' | 'scorer' | 'operator';

/** What the caller must be to the match in `:id`. Each role includes the ones before it. */
export type MatchRole = 'viewer' | 'player' | 'owner';

export type Route = {
  summary: string;
  access: Audience;
  match?: MatchRole;
  /** Without it, `:id` and `:somethingId` are UUIDs and any other parameter is a short string. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** An allow-list: fields that it does not name are dropped. Leave it out for a file. */
  reply?: z.ZodType;
  status?: 201 | 202;
};

/** Routes are keyed by method and path, so a client needs their types and none of their code. */
export type Routes = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export type PathParams<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;
