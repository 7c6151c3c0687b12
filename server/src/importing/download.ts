import { setTimeout as wait } from 'node:timers/promises';

export const USER_AGENT = 'padel-scoring-social/1.0 (a self-hosted padel app)';

const LONGEST_WAIT_MS = 10 * 60_000;

export class SourceError extends Error {
  /** `status` is missing when no whole reply came. */
  constructor(
    message: string,
    readonly status?: number,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export type DownloadOptions = {
  /** Makes it a POST. */
  form?: Record<string, string>;
  timeoutMs?: number;
  maxMegabytes?: number;
  signal?: AbortSignal;
};

function retryAfterMs({ headers }: Response): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const delay = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delay) ? undefined : Math.max(0, delay);
}

/** One request, bounded in time and size. Messages name only the host, since a calendar's address is often its password. */
export async function download(url: string, { form, timeoutMs = 30_000, maxMegabytes = 5, signal }: DownloadOptions = {}): Promise<string> {
  const { host } = new URL(url);
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
      headers: { 'user-agent': USER_AGENT },
      signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new SourceError(`${host} answered with status ${response.status}.`, response.status, retryAfterMs(response));
    }
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of response.body ?? []) {
      size += chunk.length;
      if (size > maxMegabytes * 2 ** 20) throw new SourceError(`${host} sent more than ${maxMegabytes} MB.`, response.status);
      chunks.push(chunk);
    }
    return new TextDecoder().decode(Buffer.concat(chunks));
  } catch (error) {
    if (error instanceof SourceError || signal?.aborted) throw error;
    if (timeout.aborted) throw new SourceError(`${host} did not answer within ${timeoutMs / 1000} s.`);
    const { cause, message } = error as Error;
    throw new SourceError(`${host} could not be reached: ${cause instanceof Error ? cause.message : message}`);
  }
}

export type Patience = { firstWaitMs: number; onWait?: (line: string) => void };

/** Like `download`, but a source that says it is busy gets four more tries, after the time that it names or a doubling one. */
export async function downloadPolitely(url: string, { firstWaitMs, onWait, ...options }: DownloadOptions & Patience): Promise<string> {
  for (let attempt = 0; ; attempt++) {
    try {
      return await download(url, options);
    } catch (error) {
      if (!(error instanceof SourceError) || ![429, 502, 503, 504].includes(error.status ?? 0) || attempt === 4) throw error;
      const delay = error.retryAfterMs ?? firstWaitMs * 2 ** attempt;
      if (delay > LONGEST_WAIT_MS) throw error;
      onWait?.(`${error.message} Waiting ${Math.ceil(delay / 1000)} s.`);
      await wait(delay, undefined, { signal: options.signal });
    }
  }
}

/** JSON from outside, or undefined when the text is something else. */
export function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
