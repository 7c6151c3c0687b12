import sharp from 'sharp';
import { ANYONE, FRIENDS, NOT_BLOCKED, OWNER, SIGNED_IN, type Rows, type Scene } from './scene';

const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .png()
  .toBuffer();
const avatar = () => ({ body: { image: photo.toString('base64') } });

export const firstPage = () => ({ query: { cursor: '' } });
const theOwner = ({ owner }: Scene) => ({ params: { id: owner.id } });
const someoneNew = async ({ person }: Scene) => ({ params: { userId: (await person('new')).id } });

async function requestToOwner({ owner, person }: Scene) {
  const { id } = await (await person('asker')).call('POST /friends/requests', { body: { userId: owner.id } });
  return { params: { id } };
}

export const friendRows: Rows = {
  'GET /friends': [SIGNED_IN, firstPage],
  'DELETE /friends/:userId': [['friend', 'player'], ({ owner }) => ({ params: { userId: owner.id } }), { spoils: true }],
  'GET /friends/playing': [SIGNED_IN],
  'GET /friends/suggestions': [SIGNED_IN],
  'GET /friends/requests': [SIGNED_IN, firstPage],
  'POST /friends/requests': [['stranger'], ({ owner }) => ({ body: { username: owner.username } }), { spoils: true }],
  'POST /friends/requests/:id/accept': [OWNER, requestToOwner],
  'POST /friends/requests/:id/decline': [OWNER, requestToOwner],
  'DELETE /friends/requests/:id': [
    OWNER,
    async (scene) => ({
      params: { id: (await scene.owner.call('POST /friends/requests', { body: (await someoneNew(scene)).params })).id },
    }),
  ],
  'GET /me/friend-code': [SIGNED_IN],
  'POST /me/friend-code': [SIGNED_IN],
  'GET /friend-codes/:code': [NOT_BLOCKED, async ({ owner }) => ({ params: { code: (await owner.call('GET /me/friend-code')).code } })],
  'GET /blocks': [SIGNED_IN, firstPage],
  'PUT /blocks/:userId': [SIGNED_IN, someoneNew],
  'DELETE /blocks/:userId': [SIGNED_IN, someoneNew],

  'GET /users': [SIGNED_IN, () => ({ query: { q: 'owner', cursor: '' } })],
  'GET /users/:id': [NOT_BLOCKED, theOwner],
  'GET /users/:id/matches': [FRIENDS, (scene) => ({ ...theOwner(scene), ...firstPage() })],
  'PUT /me/avatar': [SIGNED_IN, avatar],
  'DELETE /me/avatar': [SIGNED_IN],
  'GET /avatars/:key': [
    ANYONE,
    async ({ person }) => ({
      params: { key: (await (await person('pictured')).call('PUT /me/avatar', avatar())).avatarUrl!.split('/').at(-1) },
    }),
  ],

  'GET /notifications': [SIGNED_IN, firstPage],
  'GET /notifications/unread': [SIGNED_IN],
  'POST /notifications/:id/read': [
    OWNER,
    async (scene) => {
      await requestToOwner(scene);
      return { params: { id: (await scene.owner.call('GET /notifications')).items[0]!.id }, body: { andOlder: true } };
    },
  ],
};
