import { randomUUID } from 'node:crypto';
import { NOT_BLOCKED, SIGNED_IN, type Rows, type Scene } from './scene';

const withOwner = ({ owner }: Scene) => ({ params: { id: owner.id } });

export const messageRows: Rows = {
  'GET /threads': [SIGNED_IN],
  'GET /threads/unread': [SIGNED_IN],
  'GET /users/:id/thread': [NOT_BLOCKED, withOwner],
  'GET /users/:id/messages': [NOT_BLOCKED, withOwner],
  'POST /users/:id/messages': [
    ['friend', 'player'],
    (scene) => ({ ...withOwner(scene), body: { id: randomUUID(), body: 'Hello', attachment: { type: 'match', refId: scene.match.id } } }),
  ],
  'POST /users/:id/messages/read': [
    ['friend'],
    async (scene) => {
      const body = { id: randomUUID(), body: 'Hello' };
      await scene.owner.call('POST /users/:id/messages', { params: { id: scene.friend.id }, body });
      return { ...withOwner(scene), body: { upTo: body.id } };
    },
  ],
  'DELETE /me': [SIGNED_IN, undefined, { spoils: true }],
};
