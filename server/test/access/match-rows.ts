import { randomUUID } from 'node:crypto';
import { andWatch, ANYONE, FRIENDS, OWNER, PLAYERS, SIGNED_IN, type Rows, type Scene } from './scene';

const guests = [1, 2, 3, 4].map((slot) => ({ slot, guestName: `Guest ${slot}` }));
const setup = { format: 'standard', deuceRule: 'star', setsToWin: 1, players: guests, venueId: 'unknown', racketId: randomUUID() };
const tap = () => ({ id: randomUUID(), deviceId: 'phone', team: 'A', undo: false, createdAt: new Date().toISOString() });
const filter = { result: 'won', rated: 'false', guestName: 'Ana', venueId: 'unknown', from: '2020-01-01T00:00:00Z', q: 'marker' };

export const shared = (body?: unknown) => (scene: Scene) => ({ params: { id: scene.match.id }, body });
const live = (body?: () => unknown) => async (scene: Scene) => ({ params: await scene.liveMatch(), body: body?.() });
export const ended = (body?: unknown) => async (scene: Scene) => ({ params: { id: (await scene.endedMatch()).id }, body });
const seat = async (scene: Scene) => ({ params: { ...(await scene.liveMatch()), slot: '3' } });

async function seatCode(scene: Scene) {
  return { params: { code: (await scene.owner.call('PUT /matches/:id/seats/:slot/link', await seat(scene))).code } };
}

export const matchRows: Rows = {
  'PUT /matches/:id': [
    andWatch(SIGNED_IN),
    () => ({ params: { id: randomUUID() }, body: { ...setup, startedAt: '2026-01-01T10:00:00Z' } }),
  ],
  'GET /matches/:id': [andWatch(FRIENDS), shared()],
  'DELETE /matches/:id': [OWNER, live()],
  'GET /me/live-matches': [andWatch(SIGNED_IN)],
  'GET /me/set-aside': [SIGNED_IN],
  'POST /matches/:id/events': [andWatch(PLAYERS), live(() => [{ ...tap(), seq: 1, prevId: null }])],
  'POST /matches/:id/hand-over': [andWatch(PLAYERS), live(() => ({ baseSeq: 0, baseId: null, taps: [tap()], finish: false }))],
  'GET /matches/:id/events': [andWatch(FRIENDS), shared()],
  'GET /matches/:id/log': [andWatch(PLAYERS), (scene) => ({ ...shared()(scene), query: { after: 0, version: 0 } })],
  'DELETE /matches/:id/set-aside/:setAsideId': [PLAYERS, ({ match }) => ({ params: { id: match.id, setAsideId: randomUUID() } })],
  'PUT /matches/:id/server': [andWatch(PLAYERS), shared({ atPoint: 0, slot: 2 })],
  'POST /matches/:id/finish': [andWatch(PLAYERS), live(() => ({ seq: 0 }))],
  'PUT /matches/:id/note': [PLAYERS, live(() => ({ note: 'Lob more' }))],
  'POST /matches/:id/presence': [andWatch(PLAYERS), shared({ deviceId: 'phone' })],
  'POST /matches/:id/share': [PLAYERS, shared()],
  'DELETE /matches/:id/share': [PLAYERS, live()],
  'GET /live/:token': [ANYONE, ({ shareToken }) => ({ params: { token: shareToken } })],

  'PUT /matches/:id/seats/:slot/link': [OWNER, seat],
  'DELETE /matches/:id/seats/:slot/link': [OWNER, seat],
  'GET /seats/:code': [['stranger', 'friend'], seatCode],
  'POST /seats/:code/claim': [['stranger', 'friend'], seatCode, { spoils: true }],

  'GET /matches': [SIGNED_IN, () => ({ query: { cursor: '', format: 'standard', q: '' } })],
  'GET /history/totals': [SIGNED_IN, () => ({ query: filter })],
  'GET /history/choices': [SIGNED_IN],
  'GET /history/export': [SIGNED_IN, () => ({ query: { type: 'csv', timeZone: 'Europe/Vienna' } })],
  'GET /history/kept-notes': [SIGNED_IN],
  'DELETE /history/kept-notes/:matchId': [SIGNED_IN, () => ({ params: { matchId: randomUUID() } })],
  'PUT /matches/:id/result': [
    SIGNED_IN,
    () => ({
      params: { id: randomUUID() },
      body: { ...setup, sets: [{ score: [7, 6], tiebreak: [7, 5] }], endedAt: '2026-01-01T10:00:00Z', note: 'Close' },
    }),
  ],
  'PATCH /matches/:id': [
    OWNER,
    async (scene) => {
      const { id, version } = await scene.endedMatch();
      return { params: { id }, body: { version, players: guests, sets: [{ score: [6, 4] }], endedAt: '2026-01-01T10:00:00Z', mvpSlot: 1 } };
    },
  ],
  'PUT /matches/:id/mvp': [OWNER, ended({ slot: 2 })],
  'PUT /matches/:id/racket': [PLAYERS, shared({ racketId: null })],
  'GET /matches/:id/dispute': [PLAYERS, shared()],
  'POST /matches/:id/dispute': [['player'], async (scene) => ({ params: { id: (await scene.endedMatch(true)).id } })],

  'PUT /matches/:id/workout': [andWatch(PLAYERS), shared({ durationSec: 3600, kcal: 520, avgHr: 131, maxHr: 172, healthSampleId: 'A' })],
  'GET /matches/:id/workout': [andWatch(PLAYERS), shared()],
  'GET /me/due-workouts': [SIGNED_IN],

  'GET /me/level': [SIGNED_IN],
  'GET /me/level-history': [SIGNED_IN, () => ({ query: { cursor: '' } })],
  'GET /me/level-form': [SIGNED_IN],
  'GET /me/level-ranking': [SIGNED_IN],
  'GET /users/:id/level-chart': [FRIENDS, ({ owner }) => ({ params: { id: owner.id }, query: { range: 'year' } })],
  'GET /matches/:id/level': [FRIENDS, shared()],
};
