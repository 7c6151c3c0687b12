import type { MatchEvent } from '@padel/contract';
import type { Tap } from './items';
import { isSameRally, reconcile } from './reconcile';
import type { Question } from './types';

/** Taps that followed event `baseSeq`, where the log went another way. */
export type Dispute = Omit<Question, 'scores'> & { baseSeq: number };

export type Branches = {
  /** Continues the log: shown, and next to be sent. */
  live: Tap[];
  /** Cannot be judged until the log has caught up, such as a second tab's tap for the same place. */
  held: Tap[];
  disputes: Dispute[];
  arrived: Set<string>;
  merged: Set<string>;
  /** A tap follows an event that this copy of the log does not reach. */
  needsLog: boolean;
};

/**
 * Each tap names the event before it, so the stored taps form branches off the log. What becomes of a branch is never
 * stored: it follows from the log, and so is the same after any relaunch. `checked` are taps that are older than a fetch.
 */
export function sortTaps(log: readonly MatchEvent[], taps: readonly Tap[], checked: ReadonlySet<string>): Branches {
  const arrived = new Set(taps.filter((tap) => log[tap.seq - 1]?.id === tap.id).map((tap) => tap.id));
  const open = new Map(taps.filter((tap) => !arrived.has(tap.id)).map((tap) => [tap.id, tap]));
  const children = new Map<string | undefined, Tap[]>();
  for (const tap of open.values()) children.set(tap.prev?.id, [...(children.get(tap.prev?.id) ?? []), tap]);

  const sorted: Branches = { live: [], held: [], disputes: [], arrived, merged: new Set(), needsLog: false };
  const roots = [...open.values()].filter((tap) => !tap.prev || !open.has(tap.prev.id));
  // Named after its last tap, so an answer never covers a tap that joined it after the player looked.
  const dispute = (baseSeq: number, disputed: Tap[]): void => {
    const last = disputed.at(-1);
    if (last) sorted.disputes.push({ id: last.id, kind: disputed.length > 1 ? 'ask' : 'offer', from: 'here', baseSeq, taps: disputed });
  };

  for (const root of roots) {
    const baseSeq = root.seq - 1;
    const branch = [root];
    for (const tap of branch) branch.push(...(children.get(tap.id)?.slice(0, 1) ?? []));

    const base = log[baseSeq - 1];
    const onLog = !root.prev || (base && (base.id === root.prev.id || isSameRally(base, root.prev)));
    if (!onLog) {
      if (baseSeq > log.length && !checked.has(root.id)) sorted.needsLog = true;
      else dispute(Math.min(baseSeq, log.length), branch);
      continue;
    }

    const result = reconcile(log.slice(baseSeq), branch);
    for (const tap of result.arrived) arrived.add(tap.id);
    for (const tap of result.merged) {
      sorted.merged.add(tap.id);
      roots.push(...(children.get(tap.id)?.slice(1) ?? []));
    }
    if (result.outcome !== 'append') dispute(baseSeq + result.agreed, result.rest);
    else if (sorted.live.length === 0) sorted.live = result.rest;
  }

  const placed = new Set([...sorted.live, ...sorted.disputes.flatMap(({ taps: disputed }) => disputed)].map((tap) => tap.id));
  sorted.held = [...open.values()].filter(({ id }) => !placed.has(id) && !arrived.has(id) && !sorted.merged.has(id));
  return sorted;
}
