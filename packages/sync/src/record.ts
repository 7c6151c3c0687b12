import type { Disk } from './disk';
import { NO_COPY, type Content, type Copy, type Item, type Tap } from './items';
import { readOutbox, withNextTap, type Outbox } from './outbox';
import { show, type Shown } from './shown';
import type { Parked } from './types';

/** What this device holds of one match, in memory and on disk. Disk work runs one job at a time, in the order asked. */
export class MatchRecord {
  copy = NO_COPY;
  readonly refusals = new Map<Parked['what'], string>();
  private items = new Map<string, Item>();
  private readonly delivered = new Set<string>();
  private saved = NO_COPY;
  private readonly checked = new Set<string>();
  private lastOrder = 0;
  private line: Promise<unknown> = Promise.resolve();
  private memo: { outbox?: Outbox; shown?: Shown } = {};

  constructor(
    readonly id: string,
    private readonly disk: Disk,
    private readonly onChange: () => void,
  ) {}

  get outbox(): Outbox {
    return (this.memo.outbox ??= readOutbox(this.copy, this.items.values(), this.delivered, this.checked));
  }

  get shown(): Shown {
    return (this.memo.shown ??= show(this.copy, this.outbox, this.refusals));
  }

  get isKnown(): boolean {
    return this.copy.match !== null || this.outbox.create !== undefined;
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
    const outbox = withNextTap(this.outbox, this.copy, item);
    this.items.set(id, item);
    this.changed(outbox);
  }

  /** Takes in what is on disk, at launch and after another tab wrote. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const { copy, items } = await this.disk.read(this.id);
      const wasKnown = this.isKnown;
      this.items = new Map(items.map((item) => [item.id, item]));
      this.lastOrder = items.reduce((last, { order }) => Math.max(last, order), this.lastOrder);
      const { match, log } = this.copy;
      if (!match || (copy.match && copy.match.version >= match.version && copy.log.length >= log.length)) this.copy = copy;
      this.saved = copy;
      this.memo = {};
      if (!wasKnown && this.isKnown) this.refusals.delete('match');
      this.changed();
    });
  }

  /** Takes in a reply: the server's newer copy, the item that it accepted, and the held taps that it is newer than. */
  confirm(changes: Partial<Copy>, { item, checked = [] }: { item?: Item; checked?: Tap[] } = {}): void {
    this.copy = { ...this.copy, ...changes };
    if (item) this.delivered.add(item.id);
    for (const { id } of checked) this.checked.add(id);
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

  /** `unless` is asked at the last moment. Items that another tab has only just written are left alone. */
  erase(unless: (outbox: Outbox) => boolean = () => false): Promise<void> {
    return this.inTurn(async () => {
      if (unless(this.outbox)) return;
      await this.disk.removeItems(this.id, [...this.items.values()]);
      if (this.copy.match) await this.disk.removeCopy(this.id);
      this.items.clear();
      this.saved = this.copy = NO_COPY;
      this.changed();
    });
  }

  private changed(outbox?: Outbox): void {
    this.memo = { outbox };
    this.onChange();
  }
}
