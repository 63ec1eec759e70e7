import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "./free-port";
import { createDatabaseUrl, dropDatabase } from "./test-database";

export const SERVER_DIRECTORY = path.join(__dirname, "..", "server");
const MAX_LOG_LENGTH = 20_000;

type BuildProfile = "debug" | "release";

export interface DevServerOptions {
  /** By default a new database beside `DATABASE_URL`. The server creates it; `stop` drops it. */
  databaseUrl?: string;
  binaryPath?: string;
  environment?: Record<string, string>;
}

export interface DevServer {
  url: string;
  databaseUrl: string;
  getProcessId(): number | undefined;
  /** Ends the process with SIGKILL and keeps its data. */
  kill(): Promise<void>;
  /** Starts it again at the same address. */
  start(): Promise<void>;
  /** Runs one of the binary's subcommands against the same database. */
  runCommand(...commandArguments: string[]): Promise<void>;
  /** Ends the process and deletes its data. */
  stop(): Promise<void>;
}

/** Builds one of the server's binaries and returns its path. */
export async function buildBinary(name: string, profile: BuildProfile = "debug"): Promise<string> {
  // `--all-targets` resolves the same features as `cargo test`, so the two share one build.
  const buildArguments = profile === "release" ? ["--release", "-p", name] : ["--all-targets"];
  await promisify(execFile)("cargo", ["build", "--quiet", ...buildArguments], {
    cwd: SERVER_DIRECTORY,
  });
  return path.join(SERVER_DIRECTORY, "target", profile, name);
}

/** The binary in `WAFI_DEV_SERVER_BINARY`, or else one built with cargo. */
export async function getDevServerBinary(profile: BuildProfile = "debug"): Promise<string> {
  return process.env.WAFI_DEV_SERVER_BINARY ?? buildBinary("wafi-dev", profile);
}

/** Starts the dev server on a free loopback port, with a database and a file directory of its own. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const binaryPath = options.binaryPath ?? (await getDevServerBinary());
  const databaseUrl = options.databaseUrl ?? createDatabaseUrl();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), "wafi-files-"));
  const port = await findFreePort();
  const env = {
    ...process.env,
    RUST_LOG: "warn",
    DATABASE_URL: databaseUrl,
    WAFI_HOST: "127.0.0.1",
    WAFI_PORT: String(port),
    WAFI_FILE_DIRECTORY: fileDirectory,
    ...options.environment,
  };
  let child: ChildProcess | undefined;
  let log = "";

  function start(): Promise<void> {
    return new Promise((resolve, reject) => {
      function handleOutput(chunk: Buffer): void {
        log = (log + chunk.toString()).slice(-MAX_LOG_LENGTH);
        if (chunk.includes("Listening on")) resolve();
      }
      child = spawn(binaryPath, { env, stdio: ["ignore", "pipe", "pipe"] });
      child.stdout?.on("data", handleOutput);
      child.stderr?.on("data", handleOutput);
      child.on("error", reject);
      child.on("close", (code) => reject(new Error(`wafi-dev exited with code ${code}:\n${log}`)));
    });
  }

  async function kill(): Promise<void> {
    if (child?.kill("SIGKILL")) await once(child, "close");
    child = undefined;
  }

  await start();
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl,
    getProcessId: () => child?.pid,
    kill,
    start,
    async runCommand(...commandArguments) {
      await promisify(execFile)(binaryPath, commandArguments, { env });
    },
    async stop() {
      await kill();
      await dropDatabase(databaseUrl);
      await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}
