import { createWebDatabaseStore } from "@/lib/services/web/database/database-store";
import { webFilePicker } from "@/lib/services/web/file-picker";
import { webFileSharing } from "@/lib/services/web/file-sharing";
import { createInstanceLock } from "@/lib/services/web/instance-lock";
import { createWebSecretStore } from "@/lib/services/web/secret-store";
import type { SqlConnection } from "@/lib/db/sql-connection";

const databases = createWebDatabaseStore();
const instanceLock = createInstanceLock();
instanceLock.subscribeToLoss(databases.release);
const connections = new Map<string, Promise<SqlConnection>>();

const services = {
  databases,
  instanceLock,
  filePicker: webFilePicker,
  fileSharing: webFileSharing,
  secrets: createWebSecretStore(),
  /** Runs `statements` on one connection per name, and returns the last one's rows. */
  async runSql(name: string, ...statements: string[]): Promise<unknown[]> {
    const connection = connections.get(name) ?? databases.open(name, "ab".repeat(32));
    connections.set(name, connection);
    let rows: unknown[] = [];
    for (const sql of statements) ({ rows } = await (await connection).execute(sql, []));
    return rows;
  },
};

declare global {
  interface Window {
    services: typeof services;
  }
}

window.services = services;
