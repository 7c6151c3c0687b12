import { HOUR, shifted } from '../../src/clock';
import { NOT_BLOCKED, OWNER, PLAYERS, SIGNED_IN, type Rows, type Scene } from './scene';

const inHours = ({ t }: Scene, hours: number) => shifted(t.clock.now(), hours * HOUR).toISOString();
const facts = (scene: Scene) => ({ title: 'Doubles', startAt: inHours(scene, 2), durationMin: 90 });
const wish = (scene: Scene) => ({
  body: {
    from: inHours(scene, 1),
    to: inHours(scene, 3),
    place: { lat: 48, lng: 16, name: 'Town' },
    radiusKm: 5,
    levelMin: 1,
    levelMax: 7,
  },
});

async function session(scene: Scene) {
  const { id, url } = await scene.owner.call('POST /sessions', { body: { ...facts(scene), inviteeIds: [scene.player.id] } });
  return { params: { id, code: url.split('/').at(-1) } };
}
const withBody = (body: object) => async (scene: Scene) => ({ ...(await session(scene)), body });

export const sessionRows: Rows = {
  'GET /sessions': [SIGNED_IN],
  'POST /sessions': [SIGNED_IN, (scene) => ({ body: facts(scene) })],
  'GET /sessions/:id': [PLAYERS, session],
  'PATCH /sessions/:id': [OWNER, withBody({ title: 'Singles' })],
  'POST /sessions/:id/cancel': [OWNER, session],
  'PUT /sessions/:id/response': [['player'], withBody({ response: 'yes' })],
  'GET /session-codes/:code': [NOT_BLOCKED, session],
  'POST /session-codes/:code/join': [['stranger', 'friend', 'player'], withBody({ response: 'yes' })],
  'GET /matchmaking': [SIGNED_IN],
  'POST /matchmaking': [SIGNED_IN, wish],
  'DELETE /matchmaking/:id': [OWNER, async (scene) => ({ params: await scene.owner.call('POST /matchmaking', wish(scene)) })],
  'POST /matchmaking/:id/accept': [
    OWNER,
    async (scene) => ({
      params: await (await scene.person('seeker')).call('POST /matchmaking', wish(scene)),
      body: { ownId: (await scene.owner.call('POST /matchmaking', wish(scene))).id },
    }),
  ],
};
