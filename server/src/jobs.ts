import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';

export type Job = {
  /** Starts a run now, or right after the one under way. Resolves when that run has ended. */
  run(): Promise<void>;
};

/**
 * Work that must survive a restart is a row, written in the transaction that causes it. A job works such
 * rows off: at start-up, on a timer and on demand, in one process at a time. After a crash the rows are
 * simply still there.
 */
export type Jobs = {
  define(name: string, everyMs: number, work: (stopping: AbortSignal) => Promise<void>): Job;
  /** Runs every job once, in the order of definition. */
  runAll(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
};

export function createJobs(database: Database, log: FastifyBaseLogger): Jobs {
  const stopping = new AbortController();
  const jobs: (Job & { everyMs: number })[] = [];
  const timers: NodeJS.Timeout[] = [];

  return {
    define(name, everyMs, work) {
      let latest = Promise.resolve();
      let queued = false;
      async function attempt(): Promise<void> {
        queued = false;
        if (stopping.signal.aborted) return;
        await database
          .exclusively(name, () => work(stopping.signal))
          .catch(
            (error: unknown) => stopping.signal.aborted || log.error({ err: error }, `The job "${name}" failed and will be tried again`),
          );
      }
      function run(): Promise<void> {
        if (!queued) latest = latest.then(attempt);
        queued = true;
        return latest;
      }
      jobs.push({ run, everyMs });
      return { run };
    },
    async runAll() {
      for (const job of jobs) await job.run();
    },
    start() {
      for (const job of jobs) {
        void job.run();
        timers.push(setInterval(job.run, job.everyMs));
      }
    },
    async stop() {
      timers.forEach(clearInterval);
      stopping.abort();
      await Promise.all(jobs.map((job) => job.run()));
    },
  };
}
