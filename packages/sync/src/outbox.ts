import { sortTaps, type Branches } from './branches';
import { tapsOf, type Copy, type Item, type ItemOf } from './items';

/** A match's stored items, read against the server's log. */
export type Outbox = Branches & {
  create: ItemOf<'create'> | undefined;
  picks: ItemOf<'server'>[];
  end: ItemOf<'end'> | undefined;
  mvp: ItemOf<'mvp'> | undefined;
  note: ItemOf<'note'> | undefined;
  /** A watch's set-aside lists that were answered here, of which the server has not been told. */
  answered: string[];
  /** Has nothing left to say, and nothing else relies on it. */
  spent: Item[];
};

export function readOutbox(copy: Copy, stored: Iterable<Item>, delivered: ReadonlySet<string>, checked: ReadonlySet<string>): Outbox {
  const items = [...stored].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  const replaced = new Set(items.flatMap((item) => item.replaces));
  const taps = items.flatMap(tapsOf);
  const unreplaced = taps.filter((tap) => !replaced.has(tap.id));
  const branches = sortTaps(copy.log, unreplaced, checked);

  const isDone = (item: Item): boolean => {
    if (item.kind === 'create') return copy.match !== null;
    if (item.kind !== 'taps') return replaced.has(item.id) || delivered.has(item.id);
    return item.taps.every(({ id }) => replaced.has(id) || branches.arrived.has(id) || branches.merged.has(id));
  };
  const open = <Kind extends Item['kind']>(kind: Kind): ItemOf<Kind>[] =>
    items.filter((item): item is ItemOf<Kind> => item.kind === kind && !isDone(item));

  const fromWatch = copy.setAside.filter(({ id, events }) => !replaced.has(id) && events.length > 0);
  const watchDisputes = fromWatch.map(({ id, baseSeq, events }) => ({
    id,
    kind: events.length === 1 ? ('offer' as const) : ('ask' as const),
    from: 'watch' as const,
    baseSeq,
    taps: events,
  }));

  return {
    ...branches,
    disputes: [...branches.disputes, ...watchDisputes],
    create: open('create')[0],
    picks: open('server'),
    end: open('end').at(-1),
    mvp: open('mvp').at(-1),
    note: open('note').at(-1),
    answered: copy.setAside.map(({ id }) => id).filter((id) => replaced.has(id)),
    spent: unneeded(items.filter(isDone), items, copy),
  };
}

/** An answer outlives what it replaces, or a kill between two removals would bring the question back. */
function unneeded(done: Item[], items: Item[], copy: Copy): Item[] {
  if (done.length === 0) return done;
  const present = new Set([...items, ...items.flatMap(tapsOf), ...copy.setAside].map(({ id }) => id));
  return done.filter((item) => !item.replaces.some((id) => present.has(id)));
}

/** Spares the usual tap a new reading of a long queue. Undefined for any item but one that simply continues the score. */
export function withNextTap(outbox: Outbox, { log }: Copy, item: Item): Outbox | undefined {
  const taps = tapsOf(item);
  const head = outbox.live.at(-1) ?? log.at(-1);
  const continues = head && head.id === taps[0]?.prev?.id && item.replaces.length === 0 && outbox.held.length === 0;
  return continues ? { ...outbox, live: [...outbox.live, ...taps] } : undefined;
}

export function waitingTaps({ live, held }: Outbox): number {
  return live.length + held.length;
}

/** Whether discarding the outbox would lose a tap or a note. */
export function holdsWork(outbox: Outbox): boolean {
  return waitingTaps(outbox) > 0 || outbox.disputes.some(({ from }) => from === 'here') || outbox.note !== undefined;
}

export function isUnsent(outbox: Outbox): boolean {
  return holdsWork(outbox) || Boolean(outbox.create ?? outbox.end ?? outbox.mvp) || outbox.picks.length > 0 || outbox.answered.length > 0;
}
