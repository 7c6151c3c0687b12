import { z } from 'zod';
import { done, flag, list, pageQuery, text, time } from './fields';
import { venueId } from './matches';
import type { Routes } from './route';

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

/** The rules for a venue's facts, whether a player types them or a file holds them. */
export const venueFacts = {
  name: text(120).min(2),
  lat: latitude,
  lng: longitude,
  address: text(250),
  courtCount: z.number().int().min(1).max(200),
};

const venue = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  courtCount: z.number().nullable(),
  /** Null when the source does not say. */
  indoor: z.boolean().nullable(),
  bookingUrl: z.string().nullable(),
  source: z.enum(['osm', 'csv', 'player', 'sample']),
  favorite: z.boolean(),
});

const foundVenue = venue.extend({
  distanceKm: z.number().nullable(),
  /** The first free slot of the next 24 hours. */
  nextFree: z.object({ start: time, fetchedAt: time }).nullable(),
});

const courtSlot = z.object({
  courtLabel: z.string(),
  start: time,
  end: time,
  status: z.enum(['free', 'taken', 'unknown']),
  fetchedAt: time,
});

const venueDetail = venue.extend({ timeZone: z.string(), slots: z.array(courtSlot) });

const city = z.object({
  id: z.number(),
  name: z.string(),
  /** The spelling that matched, where it is another one: Wien for Vienna. */
  alias: z.string().nullable(),
  country: z.string(),
  /** The state, where its code is one that people know, such as TX. */
  region: z.string().nullable(),
  population: z.number(),
  lat: z.number(),
  lng: z.number(),
});

const numeric = (schema: z.ZodNumber) =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(schema)
    .optional();
const filter = z.union([z.boolean(), flag]).optional();

const venueQuery = pageQuery
  .extend({
    q: text(100).optional(),
    lat: numeric(latitude),
    lng: numeric(longitude),
    radiusKm: numeric(z.number().min(1).max(50)),
    indoor: filter,
    favorite: filter,
    free: filter,
    /** Venues that the caller likes, has played at or has added. */
    mine: filter,
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), { path: ['lng'], error: 'lat and lng go together' })
  .refine(({ lat, radiusKm }) => radiusKm === undefined || lat !== undefined, { path: ['radiusKm'], error: 'needs lat and lng' });

const newVenue = z.object({
  ...venueFacts,
  address: venueFacts.address.nullish(),
  courtCount: venueFacts.courtCount.nullish(),
  indoor: z.boolean().nullish(),
});

const params = z.object({ id: venueId });

export const venueRoutes = {
  'GET /venues': {
    summary: 'Venues around a position (10 km unless told), nearest first. With `q` and no radius, matches further away follow by name',
    access: 'user',
    query: venueQuery,
    reply: list(foundVenue),
  },
  'POST /venues': {
    summary: 'Add a missing club. One of that name at that place is returned instead of being added twice',
    access: 'user',
    body: newVenue,
    reply: venue,
    status: 201,
  },
  'GET /venues/:id': { summary: 'A venue with its slots for the coming week', access: 'user', params, reply: venueDetail },
  'PUT /venues/:id/favorite': { summary: 'Save a venue as a favourite', access: 'user', params, reply: done },
  'DELETE /venues/:id/favorite': { summary: 'Remove a venue from the favourites', access: 'user', params, reply: done },
  'GET /cities': {
    summary: 'Towns by the start of any of their names. Without `q`, the largest of the caller’s country',
    access: 'user',
    query: z.object({ q: text(100).optional() }),
    reply: list(city),
  },
} satisfies Routes;

export const venueErrors = { too_many_venues: 429 } as const;

export type Venue = z.input<typeof venue>;
export type FoundVenue = z.input<typeof foundVenue>;
export type VenueDetail = z.input<typeof venueDetail>;
export type CourtSlot = z.input<typeof courtSlot>;
export type City = z.input<typeof city>;
export type VenueQuery = z.output<typeof venueQuery>;
export type NewVenue = z.output<typeof newVenue>;
