import { scoreMatch, teamOf } from '@padel/rules';
import type { Content } from './items';
import type { MatchSetup } from './types';

/** The request that starts a match, and the match to show until the server has answered. */
export function draftMatch(id: string, ownerId: string, { rules, players, venue = null, racket = null }: MatchSetup, now: string): Content {
  const { format, deuceRule, setsToWin, finalSet, pointsPerRound } = rules;
  const ownRules = { format, deuceRule, setsToWin, finalSet, pointsPerRound };
  return {
    kind: 'create',
    body: {
      ...ownRules,
      // The name stands in if that player may not be seated by the time the match arrives.
      players: players.map(({ slot, userId, name }) => ({ slot, userId, guestName: name })),
      venueId: venue?.id,
      racketId: racket?.id,
      startedAt: now,
    },
    draft: {
      ...ownRules,
      id,
      ownerId,
      state: 'live',
      closedIdle: false,
      rated: false,
      winnerTeam: 'none',
      version: 0,
      seq: 0,
      startedAt: now,
      endedAt: null,
      lastContactAt: now,
      venue: venue && { id: venue.id, name: venue.name },
      mvpSlot: null,
      servePicks: [],
      players: players.map(({ slot, name, userId = null, avatarUrl = null, level = null, levelMatches = null }) => ({
        slot,
        team: teamOf(slot),
        name,
        userId,
        avatarUrl,
        level,
        levelMatches,
        racket: userId === ownerId ? racket : null,
        deleted: false,
        disputed: false,
      })),
      score: scoreMatch(ownRules, []),
      note: null,
      levelChange: null,
    },
  };
}
