import type { MatchEvent } from '@padel/contract';
import type { Tap } from './items';
import { reconcile } from './reconcile';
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
 * stored: it follows from the log, and so is the same after any relaunch.
 */
export function sortTaps(log: readonly MatchEvent[], taps: readonly Tap[], logIsFresh: boolean): Branches {
  const arrived = new Set(taps.filter((tap) => log[tap.seq - 1]?.id === tap.id).map((tap) => tap.id));
  const open = new Map(taps.filter((tap) => !arrived.has(tap.id)).map((tap) => [tap.id, tap]));
  const children = new Map<string | null, Tap[]>();
  for (const tap of open.values()) children.set(tap.prevId, [...(children.get(tap.prevId) ?? []), tap]);

  const sorted: Branches = { live: [], held: [], disputes: [], arrived, merged: new Set(), needsLog: false };
  const roots = [...open.values()].filter((tap) => tap.prevId === null || !open.has(tap.prevId));
  const dispute = (baseSeq: number, [first, ...others]: Tap[]): void => {
    if (!first) return;
    sorted.disputes.push({ id: first.id, kind: others.length ? 'ask' : 'offer', from: 'here', baseSeq, taps: [first, ...others] });
  };

  for (const root of roots) {
    const baseSeq = root.seq - 1;
    const branch = [root];
    for (const tap of branch) branch.push(...(children.get(tap.id)?.slice(0, 1) ?? []));

    const onLog = root.prevId === null || root.prevId === log[baseSeq - 1]?.id || sorted.merged.has(root.prevId);
    if (!onLog) {
      if (baseSeq > log.length && !logIsFresh) sorted.needsLog = true;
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
