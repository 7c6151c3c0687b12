import { createAccess } from './access';
import { writeBackup } from './backup/write';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Core } from './core';
import { inTransaction, type Database } from './db/database';
import { addFeatures, type Features } from './features';
import { createFastify } from './http/fastify';
import { createRouter } from './http/router';
import { serveWebApp } from './http/web-app';
import { createJobs } from './jobs';
import type { Mailer } from './mailer';
import { createMedia } from './media';
import { createOperator } from './operator';
import { WEB_FOLDER } from './paths';
import { createRealtime } from './realtime';
import { createBus } from './realtime/bus';
import { createSocketServer } from './realtime/server';
import { createSite } from './site';

export type ServerParts = { config: Config; database: Database; mailer: Mailer; clock: Clock };

export type Server = Core & Features & { hints(): Promise<string[]> };

/** Builds the server without listening or starting its jobs. Closing `app` leaves the database open. */
export async function buildServer({ config, database, mailer, clock }: ServerParts): Promise<Server> {
  const { db, pool } = database;
  const app = await createFastify(config);
  const io = createSocketServer(app, pool);
  const bus = createBus(pool && io);
  const access = createAccess(db, bus, clock);
  const route = createRouter(app, access);
  const jobs = createJobs(database, app.log);
  const hintChecks: (() => Promise<string | null>)[] = [];
  app.addHook('onClose', jobs.stop);

  const core: Core = {
    app,
    config,
    clock,
    db,
    transaction: (work) => inTransaction(db, work),
    route,
    access,
    realtime: createRealtime({ io, clustered: pool !== null, bus, access, log: app.log }),
    bus,
    jobs,
    media: createMedia(config.dataDir, db, jobs),
    mailer,
    operator: createOperator(route),
    site: createSite(config, app.server),
    hint: (check) => void hintChecks.push(check),
  };
  core.operator.define('backup', ({ file = '' }, report) => writeBackup(core, file, report));
  const features = addFeatures(core);
  await serveWebApp(app, WEB_FOLDER);
  await app.ready();

  const hints = async (): Promise<string[]> => (await Promise.all(hintChecks.map((check) => check()))).filter((hint) => hint !== null);
  return { ...core, ...features, hints };
}
