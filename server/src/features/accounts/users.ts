import type { me, PublicUser } from '@padel/contract';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { users } from '../../db/schema';

export type UserRow = typeof users.$inferSelect;

export const DELETED_PLAYER = 'Deleted player';
export const UNNAMED_PLAYER = 'New player';

/** Select these for the contract's `publicUser`. */
export const publicUserColumns = {
  id: users.id,
  username: users.username,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
  level: sql<number>`${users.level}::float8 / 100`,
  levelMatches: users.levelMatches,
  deleted: sql<boolean>`${users.deletedAt} is not null`,
} satisfies Record<keyof PublicUser, unknown>;

export function toMe(user: UserRow): z.output<typeof me> {
  return { ...user, level: user.level / 100 };
}
