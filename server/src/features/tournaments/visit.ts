import { setTimeout as wait } from 'node:timers/promises';
import robotsParser from 'robots-parser';
import { z } from 'zod';
import { readSettings, type Environment } from '../../config';
import { downloadPolitely, SourceError, USER_AGENT } from '../../importing/download';
import type { Report } from '../../operator';

const settings = z.object({
  FEDERATION_URL: z
    .url({ protocol: /^https?$/, error: 'expected an address such as https://padel-austria.at' })
    .default('https://padel-austria.at'),
  FEDERATION_PAUSE_SECONDS: z.coerce.number({ error: 'expected a number' }).min(0).max(600).default(2),
  FEDERATION_TIMEOUT_SECONDS: z.coerce.number({ error: 'expected a number' }).positive().max(600).default(30),
});

export type Federation = { listUrl: string; pauseMs: number; timeoutMs: number };

export function federationOf(env: Environment): Federation {
  const values = readSettings(settings, env);
  return {
    listUrl: new URL('/tournaments', values.FEDERATION_URL).href,
    pauseMs: values.FEDERATION_PAUSE_SECONDS * 1000,
    timeoutMs: Math.ceil(values.FEDERATION_TIMEOUT_SECONDS * 1000),
  };
}

/** Reads robots.txt, and gives a way to fetch pages that obeys it. A page that is gone gives null. */
export async function beginVisit(
  { listUrl, pauseMs, timeoutMs }: Federation,
  signal: AbortSignal,
  report: Report,
): Promise<(url: string) => Promise<string | null>> {
  async function fetchPage(url: string): Promise<string | null> {
    try {
      return await downloadPolitely(url, { firstWaitMs: 10 * pauseMs, timeoutMs, signal, onWait: report });
    } catch (error) {
      if (error instanceof SourceError && (error.status === 404 || error.status === 410)) return null;
      throw error;
    }
  }

  const robotsUrl = new URL('/robots.txt', listUrl).href;
  const robots = robotsParser(robotsUrl, (await fetchPage(robotsUrl)) ?? '');
  const delayMs = Math.max(pauseMs, 1000 * (robots.getCrawlDelay(USER_AGENT) ?? 0));
  return async (url) => {
    if (!robots.isAllowed(url, USER_AGENT)) throw new Error(`The site’s robots.txt forbids reading ${url}.`);
    await wait(delayMs, undefined, { signal });
    return fetchPage(url);
  };
}
