declare module "@evolu/sqlite-wasm/sqlite3.wasm" {
  const url: string;
  export default url;
}

declare module "*/sqlite-wasm/jswasm/sqlite3.mjs" {
  import type { Sqlite3Static } from "@evolu/sqlite-wasm";

  type CipherApi = { sqlite3mc_vfs_create(vfsName: string, makeDefault: 0 | 1): number };

  export default function initializeSqlite(options: {
    wasmBinary: ArrayBuffer;
  }): Promise<Sqlite3Static & { capi: CipherApi }>;
}
