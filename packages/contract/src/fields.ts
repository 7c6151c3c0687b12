import { z } from 'zod';

export const id = z.guid().toLowerCase();

/** ISO 8601 on the wire, a `Date` in the server. */
export const time = z.codec(
  z.iso.datetime({ offset: true }),
  z.date().min(new Date('1970-01-01'), 'must be after 1970').max(new Date('2200-01-01'), 'must be before 2200'),
  { decode: (iso) => new Date(iso), encode: (date) => date.toISOString() },
);

/** Text that a person typed. PostgreSQL stores neither NUL nor half a surrogate pair. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'holds a character that cannot be stored');
}

export const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'must be a two-letter country code');

/** A level as players read it, such as 2.15. */
export const level = z.number().min(0.5).max(7);

/** A yes or no in a query string. */
export const flag = z.stringbool();

export const done = z.object({});

export const PAGE_SIZE = 30;

export const pageQuery = z.object({ cursor: z.string().max(300).optional() });

export function list<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** How far a link travels: `machine` and `network` mean that the server has no public address. */
export const linkReach = z.enum(['machine', 'network', 'internet']);

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The input at fault, such as `players.2.guestName`. */
    field: z.string().optional(),
  }),
});

export type LinkReach = z.input<typeof linkReach>;
export type ErrorReply = z.input<typeof errorReply>;
