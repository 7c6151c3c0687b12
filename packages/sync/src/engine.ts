import type { Presence } from '@padel/contract';
import { connectionAfter, Courier, type Link } from './courier';
import { Disk } from './disk';
import { isRunning } from './items';
import { isUnsent } from './outbox';
import { MatchRecord } from './record';
import { Scorer } from './scorer';
import type { EngineOptions, MatchSetup, MatchView } from './types';

const POLL_MS = 5000;
const HEARTBEAT_MS = 20_000;
/** Ended matches kept so that their summaries open offline. */
const KEPT_ENDED = 10;

type Entry = { record: MatchRecord; courier: Courier; scorer: Scorer; presence: Presence | null; followers: number; view?: MatchView };

/** One user's matches on one device: their outboxes, and the score that each shows. */
export class SyncEngine {
  ready = false;
  private readonly entries = new Map<string, Entry>();
  private readonly listeners = new Set<() => void>();
  private readonly disk: Disk;
  private readonly link: Link;
  private loading: Promise<void> | undefined;
  private connection: MatchView['connection'] = 'online';
  private hasSocket = false;
  private stopped = false;
  private stopWatching: (() => void) | undefined;
  private all: MatchView[] | undefined;

  constructor(private readonly options: EngineOptions) {
    this.disk = new Disk(options.storage, options.owner, () => this.evict(0));
    this.link = {
      mayCall: () => this.ready && !this.stopped && this.connection !== 'signedOut',
      report: (connection) => this.setConnection(connection),
    };
  }

  get deviceId(): string {
    return this.options.deviceId;
  }

  /** Loads the store and starts sending. If the store cannot be read it rejects, and may be called again. */
  start(): Promise<void> {
    this.stopped = false;
    this.loading ??= this.load().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  stop(): void {
    this.stopped = true;
    this.stopWatching?.();
    this.stopWatching = this.loading = undefined;
    for (const { courier } of this.entries.values()) courier.rest();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The same object until something in it changes. */
  view(matchId: string): MatchView {
    const entry = this.entry(matchId);
    if (entry.view) return entry.view;
    const { match, missing, points, canScore, canUndo, waiting, unsent, questions, parked } = entry.record.shown;
    const { connection } = this;
    return (entry.view = {
      ...{ id: matchId, match, points, canScore, canUndo, waiting, unsent, questions, parked, connection },
      missing: missing ?? (!match && this.ready && connection !== 'online' ? 'offline' : null),
      prompt: entry.scorer.prompt,
      presence: entry.presence,
    });
  }

  views = (): MatchView[] => (this.all ??= [...this.entries.keys()].map((matchId) => this.view(matchId)));

  /** The matches on the server whose changes this device wants to hear of. */
  rooms(): string[] {
    return [...this.entries.values()].flatMap(({ record: { id, copy }, followers }) =>
      copy.match && (followers > 0 || isRunning(copy.match)) ? [id] : [],
    );
  }

  scorer(matchId: string): Scorer {
    return this.entry(matchId).scorer;
  }

  /** The new match's id, or null if it could not be stored. */
  async create(setup: MatchSetup): Promise<string | null> {
    const matchId = this.options.newId();
    return (await this.scorer(matchId).create(setup)) === 'done' ? matchId : null;
  }

  /** Tries everything now instead of at the next retry, also after a 401. Resolves when nothing more can be sent. */
  async flush(): Promise<void> {
    if (this.connection === 'signedOut') this.setConnection('online');
    await Promise.all([...this.entries.values()].map(({ courier }) => courier.wake()));
  }

  /** Flushes, refetches the matches that are running or on screen, and finds those started on another device. */
  async catchUp(): Promise<void> {
    if (this.stopped) return;
    await this.start();
    for (const { record, courier, followers } of this.entries.values()) {
      const { match } = record.shown;
      if (followers > 0 || (match && isRunning(match))) courier.refresh();
    }
    await this.flush();
    if (!this.link.mayCall()) return;
    const reply = await this.options.transport('GET /me/live-matches', {});
    this.setConnection(connectionAfter(reply));
    for (const { id, version } of reply.ok ? reply.data.items : []) this.entry(id).courier.refresh(version);
  }

  /** Keeps a match fresh until the returned function is called. `scoring` also tells the others that this device is on it. */
  follow(matchId: string, { scoring }: { scoring: boolean }): () => void {
    const entry = this.entry(matchId);
    entry.followers++;
    entry.courier.refresh();
    const stopPolling = this.every(POLL_MS, () => this.hasSocket || entry.courier.refresh());
    const stopBeating = scoring ? this.keepBeating(entry) : noop;
    return () => {
      entry.followers--;
      stopPolling();
      stopBeating();
    };
  }

  /** Without a version, the match is refetched in any case. */
  noticeChange(matchId: string, version?: number): void {
    const courier = this.entries.get(matchId)?.courier;
    courier?.refresh(version);
    if (this.connection === 'offline') void courier?.wake();
  }

  noticePresence(presence: Presence): void {
    const entry = this.entry(presence.matchId);
    entry.presence = presence;
    this.changed([entry]);
  }

  /** Followed matches are polled while there is no socket. */
  noticeSocket(connected: boolean): void {
    this.hasSocket = connected;
  }

  noticeOffline(): void {
    if (this.connection === 'online') this.setConnection('offline');
  }

  /** Removes a match from this device, with whatever it has not sent. */
  async forget(matchId: string): Promise<void> {
    await this.entry(matchId).record.erase();
  }

  /** For signing out: stops, and removes every match, or only those that the server holds in full. */
  async close({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
    this.stop();
    for (const { record } of this.entries.values()) await record.erase((outbox) => keepUnsent && isUnsent(outbox));
  }

  private async load(): Promise<void> {
    const reloading = new Set<string>();
    this.stopWatching ??= this.options.storage.watch?.((key) => {
      const matchId = this.disk.matchIdOf(key);
      if (!matchId || reloading.has(matchId)) return;
      reloading.add(matchId);
      const { record, courier } = this.entry(matchId);
      void record.inTurn(async () => reloading.delete(matchId));
      record.load().then(() => courier.run(), noop);
    });
    await Promise.all((await this.disk.matchIds()).map((matchId) => this.entry(matchId).record.load()));
    this.ready = true;
    this.changed(this.entries.values());
    for (const { record } of this.entries.values()) if (record.outbox.spent.length > 0) record.tidy();
    void this.flush();
    await this.evict(KEPT_ENDED).catch(noop);
  }

  private entry(matchId: string): Entry {
    const known = this.entries.get(matchId);
    if (known) return known;
    const changed = (): void => this.changed([entry]);
    const record = new MatchRecord(matchId, this.disk, changed);
    const courier = new Courier(record, this.options, this.link);
    const entry: Entry = { record, courier, scorer: new Scorer(record, courier, this.options, changed), presence: null, followers: 0 };
    this.entries.set(matchId, entry);
    return entry;
  }

  private async evict(keep: number): Promise<void> {
    const ended = [...this.entries.values()]
      .flatMap(({ record }) => {
        const { match } = record.copy;
        return match && !isRunning(match) && !record.shown.unsent ? [{ record, at: match.endedAt ?? match.startedAt }] : [];
      })
      .sort((a, b) => b.at.localeCompare(a.at));
    for (const { record } of ended.slice(keep)) await record.evictCopy();
  }

  /** The first beat goes out as soon as the server has the match. */
  private keepBeating(entry: Entry): () => void {
    const beatOnce = (): void => {
      if (!this.ready || !entry.record.copy.match) return;
      stopWaiting();
      void this.beat(entry);
    };
    const stopWaiting = this.subscribe(beatOnce);
    const stopTimer = this.every(HEARTBEAT_MS, () => this.beat(entry));
    beatOnce();
    return () => {
      stopWaiting();
      stopTimer();
    };
  }

  private async beat({ record, courier }: Entry): Promise<void> {
    const { match } = record.copy;
    if (!match || !isRunning(match) || !this.link.mayCall()) return;
    const body = { deviceId: this.options.deviceId };
    const reply = await this.options.transport('POST /matches/:id/presence', { params: { id: record.id }, body });
    this.setConnection(connectionAfter(reply));
    if (!reply.ok) return;
    this.noticePresence(reply.data);
    void courier.wake();
  }

  private every(ms: number, run: () => unknown): () => void {
    const tick = (): void => {
      if (this.stopped) return;
      cancel = this.options.clock.after(ms, tick);
      run();
    };
    let cancel = this.options.clock.after(ms, tick);
    return () => cancel();
  }

  private setConnection(connection: MatchView['connection']): void {
    if (connection === this.connection) return;
    this.connection = connection;
    this.changed(this.entries.values());
  }

  private changed(entries: Iterable<Entry>): void {
    for (const entry of entries) entry.view = undefined;
    this.all = undefined;
    for (const listener of this.listeners) listener();
  }
}

function noop(): void {}
