import { z } from 'zod';
import { done, flag, id, list, pageQuery, text, time } from './fields';
import type { Routes } from './route';

const registration = z.object({
  /** Only the federation's answer confirms or rejects an entry. */
  state: z.enum(['submitted', 'confirmed', 'rejected']),
  partner: z.object({ id, displayName: z.string() }).nullable(),
});

const tournament = z.object({
  id,
  externalId: z.string(),
  name: z.string(),
  category: z.string(),
  /** The day in Austria. */
  startDate: z.iso.date(),
  startAt: time.nullable(),
  endDate: z.iso.date().nullable(),
  venue: z.string(),
  apnRange: z.string().nullable(),
  registrationOpensAt: time.nullable(),
  registrationDeadline: time,
  /** Whether entries are taken now. `withdrawn` means that the federation has taken the tournament's page down. */
  entries: z.enum(['soon', 'open', 'closed', 'withdrawn']),
  /** In euros. */
  fee: z.number().nullable(),
  /** Where an entry is completed. Null for a sample. */
  url: z.string().nullable(),
  source: z.enum(['federation', 'csv', 'sample']),
  /** The caller's own. */
  registration: registration.nullable(),
});

/** To a player whose country is not AT, each of these answers 404. */
export const tournamentRoutes = {
  'GET /tournaments': {
    summary: 'Austria’s coming tournaments by date, for players whose country is AT. `mine` keeps those that you entered',
    access: 'user',
    query: pageQuery.extend({ q: text(100).optional(), mine: z.union([z.boolean(), flag]).optional() }),
    reply: list(tournament).extend({ federationUrl: z.string() }),
  },
  'GET /tournaments/:id': { summary: 'One tournament with your entry', access: 'user', reply: tournament },
  'PUT /tournaments/:id/registration': {
    summary: 'Record your entry until the deadline, alone or with a friend. It must be completed at the tournament’s `url`',
    access: 'user',
    body: z.object({ partnerId: id.nullish() }),
    reply: tournament,
  },
  'DELETE /tournaments/:id/registration': {
    summary: 'Forget your entry here. The federation is not told',
    access: 'user',
    reply: done,
  },
} satisfies Routes;

export const tournamentErrors = { registration_closed: 409, registration_not_open: 409, partner_not_friend: 400 } as const;

export type Tournament = z.input<typeof tournament>;
export type RegistrationState = z.input<typeof registration>['state'];
