import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";

import { buildBinary } from "./dev-server";
import { findFreePort } from "./free-port";
import { createDatabase, createDatabaseUrl, dropDatabase } from "./test-database";
import { waitUntilResponding } from "./wait-until";

export interface ProductionServer {
  url: string;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

/** Runs `wafi-server serve` on loopback with a new database and no reachable S3 server. */
export async function startProductionServer(options: {
  webDirectory: string;
  smtpUrl: string;
}): Promise<ProductionServer> {
  const binaryPath = process.env.WAFI_SERVER_BINARY ?? (await buildBinary("wafi-server"));
  const databaseUrl = createDatabaseUrl();
  await createDatabase(databaseUrl);
  const port = await findFreePort();
  const child = spawn(binaryPath, ["serve"], {
    stdio: "inherit",
    env: {
      NODE_ENV: "production",
      RUST_LOG: "warn",
      DATABASE_URL: databaseUrl,
      WAFI_DATABASE_POOL_SIZE: "8",
      WAFI_PORT: String(port),
      WAFI_WEB_DIRECTORY: options.webDirectory,
      WAFI_MASTER_KEY: randomBytes(32).toString("base64"),
      WAFI_TOKEN_SECRET: randomBytes(32).toString("base64"),
      WAFI_SMTP_URL: options.smtpUrl,
      WAFI_MAIL_FROM: "Wafi <codes@example.com>",
      WAFI_SMS_ADDRESS_TEMPLATE: "{digits}@sms.example.com",
      WAFI_S3_ENDPOINT: "http://127.0.0.1:0",
      WAFI_S3_REGION: "unused",
      WAFI_S3_BUCKET: "wafi",
      WAFI_S3_ACCESS_KEY_ID: "unused",
      WAFI_S3_SECRET_ACCESS_KEY: "unused",
    },
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntilResponding(`${url}/health`);
  return {
    url,
    async stop() {
      if (child.kill("SIGKILL")) await once(child, "close");
      await dropDatabase(databaseUrl);
    },
  };
}
