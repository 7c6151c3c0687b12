import type { Disk } from './disk';
import { NO_COPY, type Content, type Copy, type Item } from './items';
import { readOutbox, type Outbox } from './outbox';
import { show, type Shown } from './shown';
import type { Parked } from './types';

/** What this device holds of one match, in memory and on disk. Disk work runs one job at a time, in the order asked. */
export class MatchRecord {
  copy = NO_COPY;
  readonly refusals = new Map<Parked['what'], string>();
  private items = new Map<string, Item>();
  private readonly delivered = new Set<string>();
  private saved = NO_COPY;
  private logIsFresh = false;
  private lastOrder = 0;
  private line: Promise<unknown> = Promise.resolve();
  private memo: { outbox?: Outbox; shown?: Shown } = {};

  constructor(
    readonly id: string,
    private readonly disk: Disk,
    private readonly onChange: () => void,
  ) {}

  get outbox(): Outbox {
    return (this.memo.outbox ??= readOutbox(this.copy, this.items.values(), this.delivered, this.logIsFresh));
  }

  get shown(): Shown {
    return (this.memo.shown ??= show(this.copy, this.outbox, this.refusals));
  }

  inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.line.then(job);
    this.line = result.catch(() => undefined);
    return result;
  }

  /** Stored first, then shown. Call it inside `inTurn`. */
  async add(id: string, content: Content, replaces: string[] = []): Promise<void> {
    const item = { ...content, id, order: ++this.lastOrder, replaces };
    await this.disk.writeItem(this.id, item);
    this.items.set(id, item);
    this.changed();
  }

  /** Takes in what is on disk, at launch and after another tab wrote. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const { copy, items } = await this.disk.read(this.id);
      this.items = new Map(items.map((item) => [item.id, item]));
      this.lastOrder = items.reduce((last, { order }) => Math.max(last, order), this.lastOrder);
      const { match, log } = this.copy;
      if (!match || (copy.match && copy.match.version >= match.version && copy.log.length >= log.length)) this.copy = copy;
      this.saved = copy;
      this.logIsFresh = false;
      this.changed();
    });
  }

  /** Takes in a reply: the server's newer copy, and the item that it accepted. */
  confirm(changes: Partial<Copy>, { item, wholeLog = false }: { item?: Item; wholeLog?: boolean } = {}): void {
    this.copy = { ...this.copy, ...changes };
    if (item) this.delivered.add(item.id);
    if (wholeLog) this.logIsFresh = true;
    this.changed();
    this.tidy();
  }

  refuse(what: Parked['what'], code: string): void {
    this.refusals.set(what, code);
    this.changed();
  }

  clearRefusal(what: Parked['what']): void {
    if (this.refusals.delete(what)) this.changed();
  }

  /** Saves the copy, and only then removes the items that it makes needless. On failure they stay, which is safe. */
  tidy(): void {
    this.inTurn(async () => {
      for (;;) {
        const { copy, outbox } = this;
        if (copy !== this.saved && copy.match) await this.disk.writeCopy(this.id, copy, this.saved.log.length);
        this.saved = copy;
        if (outbox.spent.length === 0) return;
        await this.disk.removeItems(this.id, outbox.spent);
        for (const { id } of outbox.spent) this.items.delete(id);
        this.memo.outbox = undefined;
      }
    }).catch(() => undefined);
  }

  /** Frees the copy's space. It is written again when the match next changes. */
  async evictCopy(): Promise<void> {
    this.saved = NO_COPY;
    await this.disk.removeCopy(this.id);
  }

  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.disk.removeMatch(this.id);
      this.items.clear();
      this.saved = this.copy = NO_COPY;
      this.changed();
    });
  }

  private changed(): void {
    this.memo = {};
    this.onChange();
  }
}
