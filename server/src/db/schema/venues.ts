import { boolean, doublePrecision, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { personalTo } from './accounts';
import { instant, randomId } from './columns';

export const venues = pgTable(
  'venues',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    courtCount: integer(),
    indoor: boolean(),
    bookingUrl: text(),
    source: text().$type<'osm' | 'csv' | 'player' | 'sample'>().notNull(),
    /** Name and address without case, accents or punctuation, each word after a space. */
    search: text().notNull().default(''),
  },
  (table) => [
    index('venues_by_position').on(table.lat, table.lng),
    index('venues_by_name').on(table.search, table.id),
    // A short pending list is merged in short pauses, which matters where the database shares the event loop.
    index('venues_by_trigram').using('gin', table.search.op('gin_trgm_ops')).with({ gin_pending_list_limit: 64 }),
  ],
);

const venueId = () =>
  text()
    .notNull()
    .references(() => venues.id, { onDelete: 'cascade' });

const playerAndVenue = () => ({
  userId: personalTo().notNull(),
  venueId: venueId(),
  createdAt: instant().notNull(),
});

export const favorites = pgTable('favorites', playerAndVenue(), (table) => [primaryKey({ columns: [table.userId, table.venueId] })]);

/** Who added a venue. The venue outlives the account. */
export const addedVenues = pgTable('added_venues', playerAndVenue(), (table) => [primaryKey({ columns: [table.userId, table.venueId] })]);

export const venueFeeds = pgTable(
  'venue_feeds',
  {
    id: randomId(),
    venueId: venueId(),
    url: text().notNull(),
    /** The court that a calendar stands for. */
    courtLabel: text(),
    /** A calendar is cut into slots between these hours of the venue's day. */
    opensAt: integer().notNull().default(8),
    closesAt: integer().notNull().default(22),
    /** Keeps only this facility of an OpenActive feed that covers many. */
    facility: text(),
    /** Where an OpenActive feed continues. */
    nextUrl: text(),
    /** When it was last read to its end. */
    fetchedAt: instant(),
    /** Null once the source has said that the feed is gone. */
    dueAt: instant(),
    problem: text(),
  },
  (table) => [unique().on(table.venueId, table.url)],
);

export const courtSlots = pgTable(
  'court_slots',
  {
    feedId: uuid()
      .notNull()
      .references(() => venueFeeds.id, { onDelete: 'cascade' }),
    /** The feed's item that holds the slot. A changed item replaces all of its slots. */
    itemId: text().notNull(),
    courtLabel: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: text().$type<'free' | 'taken' | 'unknown'>().notNull(),
  },
  (table) => [index('court_slots_by_time').on(table.feedId, table.startAt), index('court_slots_by_item').on(table.feedId, table.itemId)],
);

/** The countries that an unfinished download of the world already has. */
export const downloadedCountries = pgTable('downloaded_countries', { country: text().primaryKey(), downloadedAt: instant().notNull() });
