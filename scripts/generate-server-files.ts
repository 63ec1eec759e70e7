/** Rewrites the query macros' metadata in server/.sqlx, and server/openapi.json. */
import { execFileSync, spawnSync } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { SERVER_DIRECTORY } from "@/testing/dev-server";
import {
  createDatabase,
  createDatabaseUrl,
  dropDatabase,
  queryDatabase,
} from "@/testing/test-database";

function getServerPath(...segments: string[]): string {
  return path.join(SERVER_DIRECTORY, ...segments);
}

function runCargo(command: string, environment: Record<string, string> = {}): void {
  execFileSync("cargo", [command, "--all-targets"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
}

/** The server cannot do this itself, since it does not compile while its metadata is outdated. */
async function applyMigrations(databaseUrl: string): Promise<void> {
  for (const fileName of (await readdir(getServerPath("migrations"))).sort()) {
    await queryDatabase(databaseUrl, await readFile(getServerPath("migrations", fileName), "utf8"));
  }
}

async function generateQueryMetadata(): Promise<void> {
  // Compiles the dependencies offline, so that apalis-postgres's macros do not connect below.
  // Outdated metadata fails this check, which is why its result is ignored.
  spawnSync("cargo", ["check", "--all-targets", "--keep-going"], { cwd: SERVER_DIRECTORY });

  const databaseUrl = createDatabaseUrl();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "wafi-sqlx-"));
  await createDatabase(databaseUrl);
  try {
    await applyMigrations(databaseUrl);
    // The macros write their metadata only when the crate compiles.
    await utimes(getServerPath("src", "lib.rs"), new Date(), new Date());
    runCargo("check", {
      DATABASE_URL: databaseUrl,
      SQLX_OFFLINE: "false",
      SQLX_OFFLINE_DIR: outputDirectory,
    });
    await rm(getServerPath(".sqlx"), { recursive: true, force: true });
    await cp(outputDirectory, getServerPath(".sqlx"), { recursive: true });
  } finally {
    await dropDatabase(databaseUrl);
    await rm(outputDirectory, { recursive: true });
  }
}

async function generateServerFiles(): Promise<void> {
  await generateQueryMetadata();
  runCargo("build");
  const description = execFileSync(getServerPath("target", "debug", "wafi-server"), ["openapi"]);
  await writeFile(getServerPath("openapi.json"), description);
}

void generateServerFiles();
