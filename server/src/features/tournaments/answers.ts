import { text } from '@padel/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Core } from '../../core';
import { registrations, tournaments, users } from '../../db/schema';
import { inBatches } from '../../importing/batches';
import { oneOf } from '../../importing/cells';
import { readCsv, reportProblems } from '../../importing/csv';
import { counted, fold } from '../../importing/text';
import type { Report } from '../../operator';
import { idInAddress } from './pages';

const format = {
  row: z.object({
    tournament: text(2000),
    player: text(254),
    state: oneOf({ confirmed: ['accepted', 'bestätigt', 'angenommen'], rejected: ['declined', 'abgelehnt'] }),
  }),
  aliases: {
    tournament: ['externalId', 'Turnier'],
    player: ['username', 'email', 'Spieler', 'Spielerin'],
    state: ['status', 'answer', 'Antwort'],
  },
};

type Entry = { tournamentId: string; userId: string };

/** Each entry under every pair of names that a file may use for its tournament and its player. */
async function entriesByName({ db }: Core): Promise<(tournament: string, player: string) => Entry[]> {
  const keyOf = (tournament: string, player: string): string =>
    `${fold(idInAddress(tournament) ?? tournament)}|${/.@/.test(player) ? player.toLowerCase() : fold(player)}`;
  const rows = await db
    .select({
      entry: { tournamentId: registrations.tournamentId, userId: registrations.userId },
      tournament: { id: tournaments.id, externalId: tournaments.externalId, name: tournaments.name },
      player: { username: users.username, email: users.email, name: users.displayName },
    })
    .from(registrations)
    .innerJoin(tournaments, eq(tournaments.id, registrations.tournamentId))
    .innerJoin(users, eq(users.id, registrations.userId));
  const byName = new Map<string, Entry[]>();
  for (const { entry, tournament, player } of rows) {
    const keys = Object.values(tournament).flatMap((title) => Object.values(player).map((name) => keyOf(title, name ?? '')));
    for (const key of new Set(keys)) byName.set(key, [...(byName.get(key) ?? []), entry]);
  }
  return (tournament, player) => byName.get(keyOf(tournament, player)) ?? [];
}

/** Applies the federation's answers to entries that players have recorded. */
export async function importAnswers(core: Core, content: string, report: Report): Promise<void> {
  const { rows, problems } = await readCsv(content, format);
  const find = await entriesByName(core);
  const answers = rows.flatMap(({ line, tournament, player, state }) => {
    const [entry, other] = find(tournament, player);
    if (entry && !other) return [{ ...entry, state, line }];
    const cause = entry
      ? `several entries fit "${player}". Give the username and the tournament’s id`
      : `"${player}" has no entry for "${tournament}"`;
    problems.push({ line, cause });
    return [];
  });
  reportProblems({ rows: answers, problems: problems.sort((one, other) => one.line - other.line) }, report);
  await inBatches(answers, 20, async (batch) => {
    for (const { tournamentId, userId, state } of batch)
      await core.db
        .update(registrations)
        .set({ state })
        .where(and(eq(registrations.tournamentId, tournamentId), eq(registrations.userId, userId)));
  });
  core.realtime.changed([...new Set(answers.map(({ userId }) => userId))], 'tournaments');
  report(`Recorded ${counted(answers.length, 'answer')}.`);
}
