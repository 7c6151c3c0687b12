import type { DeviceKind, MatchState, SetAsideTaps } from '@padel/contract';
import type { DeuceRule, Format, Pairing, ServePick, Slot, Team } from '@padel/rules';
import { sql, type NotNull } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { outlivesAccount, personalTo } from './accounts';
import { instant, randomId, type UuidColumn } from './columns';
import { rackets } from './rackets';
import { venues } from './venues';

/** No score is stored: it is always rebuilt from the point events. */
export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey(),
    ownerId: outlivesAccount().notNull(),
    format: text().$type<Format>().notNull(),
    deuceRule: text().$type<DeuceRule>().notNull(),
    setsToWin: smallint().$type<1 | 2>().notNull(),
    finalSet: text().$type<'matchTiebreak10'>(),
    pointsPerRound: smallint().notNull(),
    servePicks: jsonb().$type<ServePick[]>().notNull().default([]),
    venueId: text().references(() => venues.id),
    state: text().$type<MatchState>().notNull(),
    closedIdle: boolean().notNull().default(false),
    winnerTeam: text().$type<Team | 'none'>().notNull().default('none'),
    mvpSlot: smallint().$type<Slot>(),
    rated: boolean().notNull().default(false),
    /** Grows with every change that a screen could show. */
    version: integer().notNull().default(1),
    /** The latest event's seq. */
    seq: integer().notNull().default(0),
    startedAt: instant().notNull(),
    endedAt: instant(),
    lastContactAt: instant().notNull(),
    /** When the server closes a live match that gets no more points. Not indexed, so that a point updates its row in place. */
    closesAt: instant().notNull(),
  },
  (table) => [
    index('matches_by_owner').on(table.ownerId, table.endedAt),
    index('matches_live')
      .on(table.ownerId)
      .where(sql`state = 'live'`),
    index('matches_in_order_of_play')
      .on(table.endedAt, table.id)
      .where(sql`rated`),
  ],
);

export const partOfMatch = (): NotNull<UuidColumn> =>
  uuid()
    .notNull()
    .references(() => matches.id, { onDelete: 'cascade' });

export const matchPlayers = pgTable(
  'match_players',
  {
    matchId: partOfMatch(),
    slot: smallint().$type<Slot>().notNull(),
    team: text().$type<Team>().notNull(),
    userId: outlivesAccount(),
    guestName: text(),
    racketId: uuid().references(() => rackets.id),
    /** A copy of the match's, null while it runs, so that one index pages a player's history. */
    endedAt: instant(),
    claimedAt: instant(),
    disputedBy: outlivesAccount(),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.slot] }),
    unique('match_players_one_seat_each').on(table.matchId, table.userId),
    index('match_players_history').on(table.userId, table.endedAt, table.matchId),
  ],
);

export const pointEvents = pgTable(
  'point_events',
  {
    matchId: partOfMatch(),
    seq: integer().notNull(),
    id: uuid().notNull(),
    /** Null for an undo. */
    team: text().$type<Team>(),
    undoes: uuid(),
    typed: boolean().notNull().default(false),
    deviceId: text().notNull(),
    deviceKind: text().$type<DeviceKind>().notNull(),
    userId: outlivesAccount().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.seq] })],
);

/** Derived from the events whenever an Americano ends or changes, for the level replay. */
export const americanoRounds = pgTable(
  'americano_rounds',
  {
    matchId: partOfMatch(),
    round: smallint().notNull(),
    pairing: jsonb().$type<Pairing>().notNull(),
    pointsA: smallint().notNull(),
    pointsB: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.round] })],
);

/** No reference to the match: a player keeps their note when someone else deletes it. */
export const matchNotes = pgTable(
  'match_notes',
  { userId: personalTo().notNull(), matchId: uuid().notNull(), note: text().notNull(), updatedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.matchId] })],
);

export const matchTombstones = pgTable('match_tombstones', {
  id: uuid().primaryKey(),
  /** Those who are told "deleted" rather than "not found". */
  playerIds: jsonb().$type<string[]>().notNull(),
  playedAt: instant().notNull(),
  deletedAt: instant().notNull(),
});

export const liveLinks = pgTable('live_links', { matchId: partOfMatch().primaryKey(), token: text().notNull().unique() });

export const matchDevices = pgTable(
  'match_devices',
  {
    matchId: partOfMatch(),
    userId: personalTo().notNull(),
    deviceId: text().notNull(),
    kind: text().$type<DeviceKind>().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.userId, table.deviceId] })],
);

export const setAsideTaps = pgTable(
  'set_aside_taps',
  {
    id: randomId(),
    matchId: partOfMatch(),
    userId: personalTo().notNull(),
    baseSeq: integer().notNull(),
    events: jsonb().$type<SetAsideTaps['events']>().notNull(),
    createdAt: instant().notNull(),
    /** A settled row stays, so that a watch which repeats its call does not raise the question again. */
    settledAt: instant(),
  },
  (table) => [index('set_aside_taps_by_match').on(table.matchId), index('set_aside_taps_by_user').on(table.userId)],
);
