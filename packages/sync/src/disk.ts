import type { MatchEvent } from '@padel/contract';
import { NO_COPY, type Copy, type Item } from './items';
import type { Storage } from './types';

/** Raise it when a stored shape changes, and migrate: keys of another version are never read or removed. */
const FORMAT = 1;
/** The log is kept in pages, so confirming a point rewrites one page however long the match is. */
const PAGE = 32;

export type Stored = { copy: Copy; items: Item[] };

/**
 * One owner's records, under `outbox:v1:OWNER:MATCH:`. Each item has a key of its own, `item.ID`. The server's copy is
 * `match` and `log.0`, `log.1` and so on.
 */
export class Disk {
  private readonly prefix: string;

  constructor(
    private readonly storage: Storage,
    owner: string,
    private readonly makeRoom: () => Promise<void>,
  ) {
    this.prefix = `outbox:v${FORMAT}:${owner}:`;
  }

  matchIdOf(key: string): string | undefined {
    return key.startsWith(this.prefix) ? key.slice(this.prefix.length).split(':')[0] : undefined;
  }

  async matchIds(): Promise<string[]> {
    return [...new Set((await this.storage.keys()).flatMap((key) => this.matchIdOf(key) ?? []))];
  }

  async read(matchId: string): Promise<Stored> {
    const keys = await this.keys(matchId);
    const values = new Map(await Promise.all(keys.map(async (key) => [key, await this.storage.read(key)] as const)));
    const items = [...values].flatMap(([key, value]) => (value && key.startsWith(this.key(matchId, 'item.')) ? [value as Item] : []));
    const head = values.get(this.key(matchId, 'match')) as Omit<Copy, 'log'> | undefined;
    const log: MatchEvent[] = [];
    for (let page = 0; log.length === page * PAGE; page++)
      log.push(...((values.get(this.key(matchId, `log.${page}`)) ?? []) as MatchEvent[]));
    return { copy: head ? { ...head, log } : NO_COPY, items };
  }

  writeItem(matchId: string, item: Item): Promise<void> {
    return this.write(this.key(matchId, `item.${item.id}`), item);
  }

  removeItems(matchId: string, items: readonly Item[]): Promise<void> {
    return this.remove(items.map(({ id }) => this.key(matchId, `item.${id}`)));
  }

  /** `stored` is how many events of the log are on disk already. */
  async writeCopy(matchId: string, { log, ...head }: Copy, stored: number): Promise<void> {
    for (let page = Math.floor(stored / PAGE); stored < log.length && page * PAGE < log.length; page++) {
      await this.write(this.key(matchId, `log.${page}`), log.slice(page * PAGE, (page + 1) * PAGE));
    }
    await this.write(this.key(matchId, 'match'), head);
  }

  async removeCopy(matchId: string): Promise<void> {
    await this.remove((await this.keys(matchId)).filter((key) => !key.startsWith(this.key(matchId, 'item.'))));
  }

  private key(matchId: string, name: string): string {
    return `${this.prefix}${matchId}:${name}`;
  }

  private async keys(matchId: string): Promise<string[]> {
    return (await this.storage.keys()).filter((key) => key.startsWith(this.key(matchId, '')));
  }

  private async remove(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.storage.remove(key)));
  }

  private async write(key: string, value: unknown): Promise<void> {
    try {
      await this.storage.write(key, value);
    } catch {
      await this.makeRoom();
      await this.storage.write(key, value);
    }
  }
}
