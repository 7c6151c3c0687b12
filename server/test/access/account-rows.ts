import { randomUUID } from 'node:crypto';
import { passkeys } from '../../src/db/schema';
import { andWatch, ANYONE, OWNER, SIGNED_IN, unique, type Rows, type Scene } from './scene';

const madeUpPasskey = () => ({ body: { challengeId: randomUUID(), credential: { id: 'made-up' } } });
const pairing = ({ nobody }: Scene) => nobody.call('POST /watch/pairings', { body: {} });

export const accountRows: Rows = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /config': [ANYONE],
  'POST /operator/commands': [[], () => ({ body: { name: 'backup', options: {} } })],
  'GET /demo/players': [[]],
  'POST /demo/sign-in': [[], ({ owner }) => ({ body: { userId: owner.id } })],

  'POST /auth/code': [ANYONE, () => ({ body: { email: `${unique()}@example.org`, language: 'de' } })],
  'POST /auth/verify': [
    ANYONE,
    async ({ t, nobody }) => {
      const email = `${unique()}@example.org`;
      const { requestId } = await nobody.call('POST /auth/code', { body: { email } });
      return { body: { requestId, code: t.codes.get(email), deviceName: 'Phone', deviceKind: 'web' } };
    },
  ],
  'POST /auth/passkey/options': [ANYONE],
  'POST /auth/passkey/verify': [ANYONE, madeUpPasskey, { answers: 400 }],
  'POST /auth/sign-out': [andWatch(SIGNED_IN), undefined, { spoils: true }],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, () => ({ body: { displayName: 'Name', country: 'AT', defaultFormat: 'fast4', mutedNotifications: [] } })],
  'PUT /me/username': [SIGNED_IN, () => ({ body: { username: unique() } }), { spoils: true }],
  'GET /me/devices': [SIGNED_IN],
  'DELETE /me/devices/:id': [
    OWNER,
    async ({ owner, device }) => ({
      params: { id: (await (await device(owner.id)).call('GET /me/devices')).items.find((one) => one.current)!.id },
    }),
  ],
  'GET /me/passkeys': [SIGNED_IN],
  'POST /me/passkeys/options': [SIGNED_IN],
  'POST /me/passkeys': [SIGNED_IN, madeUpPasskey, { answers: 400 }],
  'DELETE /me/passkeys/:id': [
    OWNER,
    async ({ t, owner }) => {
      const passkey = { userId: owner.id, credentialId: unique(), publicKey: Buffer.of(1), counter: 0, name: 'Key', createdAt: new Date() };
      return { params: { id: (await t.db.insert(passkeys).values(passkey).returning())[0]!.id } };
    },
  ],

  'POST /watch/pairings': [ANYONE, () => ({ body: { name: 'Watch' } })],
  'POST /watch/pairings/approve': [SIGNED_IN, async (scene) => ({ body: { code: (await pairing(scene)).code } })],
  'POST /watch/pairings/collect': [ANYONE, async (scene) => ({ body: { secret: (await pairing(scene)).secret } })],
  'GET /watch/setups': [andWatch(SIGNED_IN)],
};
