import { Readable } from 'node:stream';
import { TZDate } from '@date-fns/tz';
import { match as matchShape } from '@padel/contract';
import { ownResultOf, SLOTS, standingPoints, typedSetsOf } from '@padel/rules';
import { differenceInMinutes, format, isValid } from 'date-fns';
import Papa from 'papaparse';
import { letOthersRun } from '../../db/embedded';
import { ApiError } from '../../http/errors';
import { eventsOf, type MatchView } from '../matches';
import type { Parts } from './parts';
import { historyKeys, keptNotes, type HistoryKey } from './queries';

const BATCH = 50;
/** Tells a spreadsheet that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses a formula that has a line break in it.
const CSV = { escapeFormulae: /^\s*[=+\-@]|^[\t\r]/, newline: '\r\n' };

const COLUMNS = [
  ...['date', 'time', 'minutes', 'format', 'deuce_rule', 'state', 'result', 'score', 'winner_team', 'your_slot'],
  ...SLOTS.map((slot) => `player_${slot}`),
  ...['venue', 'racket', 'mvp', 'rated', 'level_before', 'level_after', 'note', 'id'],
];

/** With en dashes: a spreadsheet would read 6-4 as a date. */
function scoreText({ score }: MatchView): string {
  const running = score.phase === 'round' || score.phase === 'matchTiebreak' ? score.points : score.games;
  const sets = typedSetsOf(score).map(({ score: set, tiebreak }) => set.join('–') + (tiebreak ? ` (${tiebreak.join('–')})` : ''));
  return [...sets, ...(running.some((figure) => Number(figure) > 0) ? [running.join('–')] : [])].join(' ');
}

function csvRow(match: MatchView, userId: string, timeZone: string): Record<string, unknown> {
  const { players, startedAt, endedAt } = match;
  const own = players.find((player) => player.userId === userId);
  const playedAt = new TZDate(endedAt ?? startedAt, timeZone);
  return {
    date: format(playedAt, 'yyyy-MM-dd'),
    time: format(playedAt, 'HH:mm'),
    minutes: (endedAt && differenceInMinutes(endedAt, startedAt, { roundingMethod: 'round' })) || null,
    format: match.format,
    deuce_rule: match.format === 'americano' ? null : match.deuceRule,
    state: match.state,
    result: own && endedAt && ownResultOf(match.score, own.slot),
    score: scoreText(match),
    winner_team: match.score.winner,
    your_slot: own?.slot,
    ...Object.fromEntries(players.map(({ slot, name }) => [`player_${slot}`, name])),
    venue: match.venue?.name,
    racket: own?.racket?.name,
    mvp: players.find(({ slot }) => slot === match.mvpSlot)?.name,
    rated: match.rated,
    level_before: match.levelChange?.before.toFixed(2),
    level_after: match.levelChange?.after.toFixed(2),
    note: match.note,
    id: match.id,
  };
}

export function exportRoute({ clock, db, matches, route }: Parts): void {
  async function* batches(userId: string): AsyncGenerator<MatchView[]> {
    let keys: HistoryKey[] = [];
    do {
      keys = await historyKeys(db, userId, {}, keys.at(-1), BATCH);
      const ids = keys.map(({ id }) => id);
      if (ids.length > 0) yield matches.views(userId, ids);
      await letOthersRun();
    } while (keys.length === BATCH);
  }

  async function* csv(userId: string, timeZone: string): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + COLUMNS.join() + CSV.newline;
    for await (const batch of batches(userId)) {
      const rows = batch.map((match) => csvRow(match, userId, timeZone));
      if (rows.length > 0) yield Papa.unparse(rows, { ...CSV, columns: COLUMNS, header: false }) + CSV.newline;
    }
  }

  async function* json(userId: string): AsyncGenerator<string> {
    yield `{"exportedAt":${JSON.stringify(clock.now())},"keptNotes":${JSON.stringify(await keptNotes(db, userId))},"matches":[`;
    let separator = '\n';
    for await (const batch of batches(userId)) {
      for (const match of batch) {
        const points = standingPoints(await eventsOf(db, match.id));
        const typedFrom = points.findIndex(({ typed }) => typed);
        const log = { points: points.map(({ team }) => team).join(''), typedFrom: typedFrom < 0 ? null : typedFrom };
        yield separator + JSON.stringify({ ...matchShape.encode(match), ...log });
        separator = ',\n';
        await letOthersRun();
      }
    }
    yield '\n]}\n';
  }

  route('GET /history/export', async ({ caller: { userId }, query: { type, timeZone = 'UTC' }, reply }) => {
    const today = new TZDate(clock.now(), timeZone);
    if (!isValid(today)) throw new ApiError('invalid_input', 'timeZone: must be a name such as Europe/Vienna', 'timeZone');
    return reply
      .type(type === 'csv' ? 'text/csv; charset=utf-8' : 'application/json; charset=utf-8')
      .header('content-disposition', `attachment; filename="padel-matches-${format(today, 'yyyy-MM-dd')}.${type}"`)
      .send(Readable.from(type === 'csv' ? csv(userId, timeZone) : json(userId)));
  });
}
