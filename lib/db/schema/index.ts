import type { Insertable, Kysely, Selectable } from "kysely";

import type { CacheTables } from "./cache-tables";
import type { DeviceTables } from "./device-tables";
import type { RecordTables } from "./record-tables";

export type * from "./cache-tables";
export type * from "./device-tables";
export type * from "./record-tables";

export type Tables = RecordTables & CacheTables & DeviceTables;

/** The query builder of one account's database, or of a transaction on it. */
export type Database = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;
