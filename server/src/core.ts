import type { FastifyInstance } from 'fastify';
import type { Access } from './access';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db, Tx } from './db/database';
import type { Router } from './http/router';
import type { Jobs } from './jobs';
import type { Mailer } from './mailer';
import type { Media } from './media';
import type { Operator } from './operator';
import type { Realtime } from './realtime';
import type { Bus } from './realtime/bus';
import type { Site } from './site';

/** What every feature is given. */
export type Core = {
  app: FastifyInstance;
  config: Config;
  clock: Clock;
  db: Db;
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  route: Router;
  access: Access;
  realtime: Realtime;
  bus: Bus;
  jobs: Jobs;
  media: Media;
  mailer: Mailer;
  operator: Operator;
  site: Site;
  /** Adds a line for the operator to the start-up message, when there is one to give. */
  hint(check: () => Promise<string | null>): void;
};
