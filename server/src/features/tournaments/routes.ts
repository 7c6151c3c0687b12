import { id, type Tournament } from '@padel/contract';
import { and, eq, isNotNull, isNull, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { areFriends, blockedBetween, holds } from '../../access';
import type { Core } from '../../core';
import { registrations, tournaments, users } from '../../db/schema';
import { ApiError, notFound } from '../../http/errors';
import { PAGE_LIMIT, pageOf, readCursor } from '../../http/paging';
import type { Reply } from '../../http/router';
import { notOver } from './calendar';

type Shown = Reply<'GET /tournaments/:id'>;

const cursorKey = z.tuple([z.iso.date().refine((day) => day > '1970'), id]);

/** Tournaments exist only for players whose country is Austria. */
export function isEntrant(userId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (select from users entrant where entrant.id = ${userId}::uuid and entrant.country = 'AT')`;
}

function entriesAt(
  now: Date,
  { withdrawn, registrationOpensAt, registrationDeadline }: typeof tournaments.$inferSelect,
): Tournament['entries'] {
  if (withdrawn) return 'withdrawn';
  if (now > registrationDeadline) return 'closed';
  return registrationOpensAt && now < registrationOpensAt ? 'soon' : 'open';
}

function named(q = ''): SQL[] {
  const words = q.split(/\s+/).filter(Boolean);
  return words.map(
    (word) => sql`strpos(lower(concat_ws(' ', ${tournaments.name}, ${tournaments.category}, ${tournaments.venue})), lower(${word})) > 0`,
  );
}

export function addTournamentRoutes({ route, db, clock, realtime }: Core, federationUrl: string): void {
  async function find(userId: string, condition: SQL | undefined): Promise<Shown[]> {
    if (!(await holds(db, isEntrant(userId)))) throw new ApiError('not_found', 'Tournaments are for players whose country is Austria.');
    const rows = await db
      .select({ tournament: tournaments, state: registrations.state, partner: { id: users.id, displayName: users.displayName } })
      .from(tournaments)
      .leftJoin(registrations, and(eq(registrations.tournamentId, tournaments.id), eq(registrations.userId, userId)))
      .leftJoin(users, and(eq(users.id, registrations.partnerId), isNull(users.deletedAt), not(blockedBetween(userId, users.id))))
      .where(condition)
      .orderBy(tournaments.startDate, tournaments.id)
      .limit(PAGE_LIMIT);
    return rows.map(({ tournament, state, partner }) => ({
      ...tournament,
      entries: entriesAt(clock.now(), tournament),
      registration: state && { state, partner },
    }));
  }

  async function requireTournament(userId: string, tournamentId: string): Promise<Shown> {
    const [tournament] = await find(userId, eq(tournaments.id, tournamentId));
    if (!tournament) throw notFound('tournament');
    return tournament;
  }

  route('GET /tournaments', async ({ caller, query }) => {
    const after = readCursor(query.cursor, cursorKey);
    const entered = isNotNull(registrations.userId);
    const rows = await find(
      caller.userId,
      and(
        notOver(clock.now()),
        query.mine ? entered : or(entered, not(tournaments.withdrawn)),
        after && sql`(${tournaments.startDate}, ${tournaments.id}) > (${after[0]}::date, ${after[1]}::uuid)`,
        ...named(query.q),
      ),
    );
    return { ...pageOf(rows, (row) => [row.startDate, row.id]), federationUrl };
  });

  route('GET /tournaments/:id', ({ caller, params }) => requireTournament(caller.userId, params.id));

  route('PUT /tournaments/:id/registration', async ({ caller: { userId }, params, body: { partnerId = null } }) => {
    const { entries, registration } = await requireTournament(userId, params.id);
    if (entries === 'soon') throw new ApiError('registration_not_open', 'Registration has not opened yet.');
    if (entries !== 'open') throw new ApiError('registration_closed', 'Registration is closed.');
    if (partnerId && !(await holds(db, areFriends(userId, partnerId))))
      throw new ApiError('partner_not_friend', 'The partner must be one of your friends.', 'partnerId');
    // The federation's answer holds for one pair, so only a change of partner is a new entry.
    if (!registration || (registration.partner?.id ?? null) !== partnerId) {
      const set = { partnerId, state: 'submitted' as const, createdAt: clock.now() };
      await db
        .insert(registrations)
        .values({ tournamentId: params.id, userId, ...set })
        .onConflictDoUpdate({ target: [registrations.tournamentId, registrations.userId], set });
      realtime.changed([userId], 'tournaments');
    }
    return requireTournament(userId, params.id);
  });

  route('DELETE /tournaments/:id/registration', async ({ caller: { userId }, params }) => {
    await requireTournament(userId, params.id);
    await db.delete(registrations).where(and(eq(registrations.tournamentId, params.id), eq(registrations.userId, userId)));
    realtime.changed([userId], 'tournaments');
    return {};
  });
}
