import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import { customType, timestamp, uuid, type PgTimestampBuilderInitial, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';

export type UuidColumn = PgUUIDBuilderInitial<''>;

export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });

export const randomId = (): HasDefault<IsPrimaryKey<NotNull<UuidColumn>>> => uuid().primaryKey().defaultRandom();

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value),
});
