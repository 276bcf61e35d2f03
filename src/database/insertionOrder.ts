import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** A sort key that, unlike a stored time, does not depend on the device's clock. */
export function getInsertionOrder(table: SQLiteTable) {
  return sql`${table}.rowid`;
}
