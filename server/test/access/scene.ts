import { randomUUID } from 'node:crypto';
import type { RouteKey } from '@padel/contract';
import { only } from '../../src/db/database';
import { blocks, users } from '../../src/db/schema';
import type { TestServer } from '../harness';
import { playMatch, startMatch } from '../matches';

/**
 * Everything in a scene is `owner`'s. `player` is a friend seated in their matches, `friend` one who is not,
 * `watch` is the owner's watch, and `link` holds a live link.
 */
export const KINDS = ['nobody', 'link', 'watch', 'stranger', 'blocked', 'friend', 'player', 'owner'] as const;
export type Kind = (typeof KINDS)[number];

export const ANYONE = KINDS;
export const SIGNED_IN: Kind[] = ['stranger', 'blocked', 'friend', 'player', 'owner'];
export const NOT_BLOCKED: Kind[] = ['stranger', 'friend', 'player', 'owner'];
export const FRIENDS: Kind[] = ['friend', 'player', 'owner'];
export const PLAYERS: Kind[] = ['player', 'owner'];
export const OWNER: Kind[] = ['owner'];
export const andWatch = (kinds: Kind[]): Kind[] => [...kinds, 'watch'];

export const PRIVATE_NOTE = 'private-note-marker';
export const PRIVATE_MAIL = 'private-mail-marker';

export type Scene = Awaited<ReturnType<typeof setScene>>;
export type Input = { params?: object; query?: object; body?: unknown };

/** Who gets through, and a valid call. A row that spoils its scene gets a new one for each caller who gets through. */
export type Row = [
  allowed: readonly Kind[],
  input?: (scene: Scene) => Input | Promise<Input>,
  options?: { spoils?: true; answers?: number },
];
export type Rows = Partial<Record<RouteKey, Row>>;

export const unique = () => randomUUID().slice(0, 8);

export async function setScene(t: TestServer) {
  async function device(id: string, kind: 'phone' | 'watch' = 'phone') {
    const { token } = await t.server.accounts.signIn(t.db, id, { kind });
    return { id, token, ...t.clientWith(token) };
  }
  async function person(name: string) {
    const username = `${name}_${unique()}`;
    const row = { username, email: `${username}.${PRIVATE_MAIL}@example.org`, displayName: name, country: 'AT', createdAt: t.clock.now() };
    const { id } = only(await t.db.insert(users).values(row).returning());
    return { ...(await device(id)), username };
  }
  const [owner, player, friend, blocked, stranger] = await Promise.all([
    person('owner'),
    person('player'),
    person('friend'),
    person('blocked'),
    person('stranger'),
  ]);
  await t.befriend(owner, player, friend);
  // The blocked one is a friend of a player on court, so only the block keeps them out.
  await t.befriend(player, blocked);
  await t.db.insert(blocks).values({ blockerId: owner.id, blockedId: blocked.id, createdAt: t.clock.now() });

  const seats = [owner, player, 'Ana', 'Tom'];
  const match = await startMatch(owner, seats);
  await owner.call('PUT /matches/:id/note', { params: match, body: { note: PRIVATE_NOTE } });
  const { token: shareToken } = await owner.call('POST /matches/:id/share', { params: match });

  return {
    t,
    person,
    device,
    match,
    shareToken,
    nobody: t.nobody,
    link: t.clientWith(shareToken),
    watch: await device(owner.id, 'watch'),
    stranger,
    blocked,
    friend,
    player,
    owner,
    liveMatch: async () => ({ id: (await startMatch(owner, seats)).id }),
    async endedMatch(rated = false) {
      const others = rated ? [await person('third'), await person('fourth')] : [];
      if (rated) await t.befriend(owner, ...others);
      const { id, version } = await playMatch(owner, rated ? [owner, player, ...others] : seats);
      await owner.call('PUT /matches/:id/note', { params: { id }, body: { note: PRIVATE_NOTE } });
      return { id, version };
    },
  };
}
