import type { Match, MatchEvent, NewEvent } from '@padel/contract';
import { standingPoints } from '@padel/rules';
import { pointsOf, sharedLength } from './answers';
import { chain, isClosed, isRunning, type Item, type Tap } from './items';
import type { MatchRecord } from './record';
import { picksAfter } from './shown';
import type { EngineOptions, Failure, Parked, Reply } from './types';

/** Well under the server's limits of events and bytes, and more than a whole match. */
const BATCH = 1000;

/** One call to the server. `what` is parked if it is refused. */
export type Request = { what: Parked['what']; send(): Promise<Failure | undefined> };

export type Context = { record: MatchRecord; options: EngineOptions; refresh(version?: number): void };

/** The next item to send: the match, then taps and serve picks as they were made, then the ending, the MVP and the note. */
export function nextRequest(context: Context): Request | undefined {
  const { record, options } = context;
  const { transport } = options;
  const { copy, outbox, refusals } = record;
  const { create, end, mvp, note, live } = outbox;
  const params = { id: record.id };

  const deliver = (what: Request['what'], item: Item, call: () => Promise<Reply<Match>>): Request => ({
    what,
    send: () =>
      onReply(call(), (match) => {
        const known = record.copy.match;
        if (match.seq > record.copy.log.length) context.refresh();
        record.confirm({ match: known && known.version > match.version ? known : match }, { item });
        if (what !== 'server') options.onDelivered?.(record.id);
      }),
  });
  const skip = (what: Request['what'], item: Item): Request => ({ what, send: async () => void record.confirm({}, { item }) });

  if (create) return deliver('match', create, () => transport('PUT /matches/:id', { params, body: create.body }));
  if (!copy.match) return undefined;
  const closed = isClosed(copy.match);

  const pick = refusals.has('server') ? undefined : outbox.picks[0];
  const batch = live.filter(({ seq }) => !pick || seq <= pick.seq).slice(0, BATCH);
  if (batch.length > 0 && !closed && !refusals.has('taps')) return { what: 'taps', send: () => sendTaps(context, batch) };
  if (pick && (closed || batch.length === 0)) {
    if (closed || pick.pick.atPoint > pointsOf(copy.log).length) return skip('server', pick);
    return deliver('server', pick, () => transport('PUT /matches/:id/server', { params, body: pick.pick }));
  }

  const { handOver } = options;
  const [dispute] = outbox.disputes;
  if (dispute && handOver && !refusals.has('taps')) {
    const { id, baseSeq, taps } = dispute;
    const release = (): Promise<void> =>
      record
        .inTurn(() =>
          record.add(
            options.newId(),
            { kind: 'taps', taps: [] },
            taps.map((tap) => tap.id),
          ),
        )
        .then(() => record.tidy());
    return { what: 'taps', send: () => onReply(handOver(record.id, { id, baseSeq, events: taps }), release) };
  }

  const [setAsideId] = outbox.answered;
  if (setAsideId) return { what: 'taps', send: () => settleSetAside(context, setAsideId) };

  if (end && closed) return skip('end', end);
  // An open question may still change the score, which an ended match would refuse.
  const settled = live.length === 0 && outbox.disputes.length === 0;
  if (end && settled && !refusals.has('end') && record.shown.match && isClosed(record.shown.match)) {
    return deliver('end', end, () => transport('POST /matches/:id/finish', { params, body: { seq: copy.log.length } }));
  }

  if (mvp && !isRunning(copy.match) && !refusals.has('mvp')) {
    return deliver('mvp', mvp, () => transport('PUT /matches/:id/mvp', { params, body: { slot: mvp.slot } }));
  }

  if (!note || refusals.has('note')) return undefined;
  const noted = (): void => {
    const { match } = record.copy;
    record.confirm({ match: match && { ...match, note: note.note || null } }, { item: note });
    options.onDelivered?.(record.id);
  };
  return { what: 'note', send: () => onReply(transport('PUT /matches/:id/note', { params, body: { note: note.note } }), noted) };
}

async function onReply<Data>(call: Promise<Reply<Data>>, accept: (data: Data) => unknown): Promise<Failure | undefined> {
  const reply = await call;
  if (!reply.ok) return reply;
  await accept(reply.data);
  return undefined;
}

function sendTaps({ record, options, refresh }: Context, taps: Tap[]): Promise<Failure | undefined> {
  const { log } = record.copy;
  const standing = standingPoints(log).map(({ id }) => id);
  // Linked afresh, since a tap that one of these followed may have been merged with another device's.
  const body = chain(log, taps).map(({ prev, ...tap }) => {
    if (!tap.undo) standing.push(tap.id);
    return { ...tap, prevId: prev?.id ?? null, undoes: tap.undo ? (standing.pop() ?? null) : null } satisfies NewEvent;
  });

  return onReply(options.transport('POST /matches/:id/events', { params: { id: record.id }, body }), ({ version, seq, score }) => {
    refresh(version);
    const { match, log: logNow } = record.copy;
    if (!match || logNow.length !== log.length) return;
    const events = body.map(({ id, seq, deviceId, team, undo, undoes, createdAt }): MatchEvent => {
      return { id, seq, deviceId, deviceKind: options.deviceKind, team, undo, undoes, typed: false, createdAt };
    });
    const servePicks = picksAfter(match, log, taps, []);
    // Any other step of the version is a change made elsewhere, which the old version leaves to be fetched.
    const known = version === match.version + 1 ? version : match.version;
    const reopened = { state: 'live', closedIdle: false, winnerTeam: 'none', endedAt: null } as const;
    record.confirm({ log: [...log, ...events], match: { ...match, ...reopened, version: known, seq, score, servePicks } });
  });
}

async function settleSetAside({ record, options }: Context, setAsideId: string): Promise<Failure | undefined> {
  const reply = await options.transport('DELETE /matches/:id/set-aside/:setAsideId', { params: { id: record.id, setAsideId } });
  if (!reply.ok && reply.code !== 'not_found') return reply;
  record.confirm({ setAside: record.copy.setAside.filter(({ id }) => id !== setAsideId) });
  return undefined;
}

/** Fetches what is new, with the last known event as proof that the server's history is still the one held here. */
export async function fetchLog(context: Context, fromStart = false): Promise<Failure | undefined> {
  const { record, options } = context;
  const before = record.copy;
  const checked = record.outbox.held;
  const after = fromStart ? 0 : Math.max(0, before.log.length - 1);
  const reply = await options.transport('GET /matches/:id/log', { params: { id: record.id }, query: { after } });
  // Another tab may have got the match since this was asked.
  if (!reply.ok) return reply.code === 'not_found' && !before.match && record.isKnown ? undefined : reply;
  const { match, events } = reply.data;
  const setAside = options.handOver ? [] : reply.data.setAside;
  const log = [...before.log.slice(0, after), ...events];

  const continues = log.length >= before.log.length && (after === 0 || events[0]?.id === before.log[after]?.id);
  if (!continues && after > 0) return fetchLog(context, true);
  const shared = sharedLength(before.log, log);
  if (shared < before.log.length) {
    // The server was restored from a backup. The events that it lost become taps again.
    await record.inTurn(async () => {
      await record.add(options.newId(), { kind: 'taps', taps: chain(log.slice(0, shared), before.log.slice(shared)) });
      await record.evictCopy();
      record.confirm({ match, log, setAside }, { checked });
    });
    return undefined;
  }

  const overtaken = record.copy.match !== before.match && (record.copy.match?.version ?? 0) > match.version;
  const isBehind = overtaken || record.copy.log.length > log.length;
  record.confirm(isBehind ? {} : { match, log, setAside }, { checked });
  return undefined;
}
