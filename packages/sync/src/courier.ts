import { holdsWork } from './outbox';
import type { MatchRecord } from './record';
import { fetchLog, nextRequest, type Context, type Request } from './requests';
import type { EngineOptions, Failure, MatchView, Reply } from './types';

const RETRY_MS = { first: 500, longest: 10_000 };
/** Refusals that mean the log has moved on. */
const CONFLICTS = new Set(['seq_taken', 'seq_gap', 'history_differs', 'match_closed', 'version_conflict', 'duplicate_event']);
const GONE = new Set(['match_deleted', 'not_found']);

/** What all of an engine's matches share. */
export type Link = { mayCall(): boolean; report(connection: MatchView['connection']): void };

/** An answer without the API's error code came from something in between, such as a Wi-Fi portal, and counts as none. */
export function connectionAfter(reply: Reply<unknown>): MatchView['connection'] {
  if (reply.ok) return 'online';
  const { status, code } = reply;
  if (code === null || status === 408 || status === 429 || status >= 500) return 'offline';
  return status === 401 ? 'signedOut' : 'online';
}

/** Carries one match's outbox to the server and its log back, one request at a time, and never gives up. */
export class Courier {
  private running: Promise<void> | undefined;
  private cancelRetry: (() => void) | undefined;
  private failures = 0;
  private fetch: 'first' | 'last' | undefined;
  private heardVersion = 0;
  private conflictVersion: number | undefined;
  private readonly context: Context;

  constructor(
    private readonly record: MatchRecord,
    private readonly options: EngineOptions,
    private readonly link: Link,
  ) {
    this.context = { record, options, refresh: (version) => this.refresh(version) };
  }

  /** Fetches the log; with a version, only if that is newer than the one held. */
  refresh(version?: number): void {
    if (version === undefined) this.fetch ??= 'last';
    else this.heardVersion = Math.max(this.heardVersion, version);
    void this.run();
  }

  /** Resolves when nothing more can be sent for now. */
  run(): Promise<void> {
    // Started after the caller's own turn, so a tap is shown before its request is built.
    return (this.running ??= Promise.resolve().then(() => this.drain()));
  }

  /** Stops waiting for the next retry. */
  wake(): Promise<void> {
    this.rest();
    return this.run();
  }

  rest(): void {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
  }

  private async drain(): Promise<void> {
    try {
      for (let request = this.next(); request; request = this.next()) {
        const failure = await request.send();
        if (failure) await this.handle(request, failure);
        else this.succeeded();
      }
    } catch {
      // The store refused a write that a reply called for.
      this.retryLater();
    } finally {
      this.running = undefined;
    }
  }

  private next(): Request | undefined {
    const { outbox, copy, refusals } = this.record;
    if (this.cancelRetry || !this.link.mayCall()) return undefined;
    if (refusals.has('match')) return this.fetch && !outbox.create ? this.fetchRequest() : undefined;
    const fetchFirst = this.fetch === 'first' || outbox.needsLog || (!copy.match && holdsWork(outbox));
    if (fetchFirst && !outbox.create) return this.fetchRequest();
    const isStale = this.fetch !== undefined || this.heardVersion > (copy.match?.version ?? 0);
    return nextRequest(this.context) ?? (isStale ? this.fetchRequest() : undefined);
  }

  private fetchRequest(): Request {
    const send = async (): Promise<Failure | undefined> => {
      const wanted = this.fetch ?? 'last';
      this.fetch = undefined;
      this.heardVersion = 0;
      let answered = false;
      try {
        const failure = await fetchLog(this.context);
        answered = !failure || connectionAfter(failure) === 'online';
        if (!failure) this.record.clearRefusal('match');
        return failure;
      } finally {
        if (!answered) this.fetch = wanted;
      }
    };
    return { what: 'match', send };
  }

  private succeeded(): void {
    this.failures = 0;
    this.link.report('online');
  }

  private async handle({ what }: Request, failure: Failure): Promise<void> {
    const { record } = this;
    const code = failure.code ?? '';
    const connection = connectionAfter(failure);
    this.link.report(connection);
    if (connection !== 'online') return this.retryLater();

    if (CONFLICTS.has(code) && what !== 'match') {
      // A second conflict with nothing new in between would otherwise spin.
      if (this.conflictVersion === record.copy.match?.version) this.retryLater();
      this.conflictVersion = record.copy.match?.version;
      this.fetch = 'first';
    } else if (GONE.has(code)) {
      record.refuse('match', code);
      await record.erase((outbox) => holdsWork(outbox) || (code === 'not_found' && outbox.create !== undefined));
    } else {
      record.refuse(what, code);
    }
  }

  private retryLater(): void {
    if (!this.link.mayCall()) return;
    const ceiling = Math.min(RETRY_MS.longest, RETRY_MS.first * 2 ** this.failures++);
    this.cancelRetry = this.options.clock.after((ceiling * (1 + this.options.random())) / 2, () => void this.wake());
  }
}
