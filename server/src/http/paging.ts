import { PAGE_SIZE } from '@padel/contract';
import type { z } from 'zod';
import { ApiError } from './errors';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Select this many rows: the one past the page tells that another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** `keyOf` gives a row's sort key, which `readCursor` hands back for the next page. */
export function pageOf<Item>(rows: Item[], keyOf: (row: Item) => unknown, size = PAGE_SIZE): Page<Item> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function readCursor<Key extends z.ZodType>(cursor: string | undefined, key: Key): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor: must be the nextCursor of an earlier page', 'cursor');
  }
}
