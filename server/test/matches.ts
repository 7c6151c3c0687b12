import { randomUUID } from 'node:crypto';
import type { Player } from './harness';

/** The quickest one-set win for a team. */
export const setFor = (team: 'A' | 'B') => team.repeat(24);

/** Events from letters: `A` and `B` are points, `-` is an undo. */
export function eventsFrom(letters: string, { firstSeq = 1, deviceId = 'phone', createdAt = undefined as string | undefined } = {}) {
  return [...letters].map((letter, index) => ({
    seq: firstSeq + index,
    deviceId,
    createdAt,
    ...(letter === '-' ? { undo: true } : { team: letter as 'A' | 'B' }),
  }));
}

/** One set of Standard unless `setup` says otherwise. A string is a guest. */
export function startMatch(
  owner: Pick<Player, 'id' | 'call'>,
  seats: ({ id: string } | string)[] = [owner, 'Max', 'Ana', 'Tom'],
  setup = {},
) {
  const players = seats.map((seat, index) => ({
    slot: (index + 1) as 1,
    ...(typeof seat === 'string' ? { guestName: seat } : { userId: seat.id }),
  }));
  return owner.call('PUT /matches/:id', {
    params: { id: randomUUID() },
    body: { format: 'standard', deuceRule: 'golden', setsToWin: 1, players, ...setup },
  });
}

/** Starts, scores and ends a match. `at` is when its points were played. */
export async function playMatch(
  owner: Pick<Player, 'id' | 'call'>,
  seats: ({ id: string } | string)[],
  points = setFor('A'),
  { at = undefined as Date | string | undefined, setup = {} } = {},
) {
  const params = { id: (await startMatch(owner, seats, setup)).id };
  await owner.call('POST /matches/:id/events', { params, body: eventsFrom(points, { createdAt: at && new Date(at).toISOString() }) });
  return owner.call('POST /matches/:id/finish', { params, body: {} });
}
