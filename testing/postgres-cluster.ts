import { execFile } from "node:child_process";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "./free-port";

const runProgram = promisify(execFile);

export interface PostgresCluster {
  url: string;
  start(): Promise<void>;
  /** Stops with no checkpoint, so the next start goes through crash recovery. */
  crash(): Promise<void>;
  /** Stops the cluster and deletes its files. */
  remove(): Promise<void>;
}

async function readProgramOutput(program: string, ...programArguments: string[]): Promise<string> {
  return (await runProgram(program, programArguments)).stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function getClusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(await readProgramOutput("id", "-u", "postgres")),
    gid: Number(await readProgramOutput("id", "-g", "postgres")),
  };
}

/** A running cluster in a temporary directory, from the programs that `pg_config` names. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const binaryDirectory = await readProgramOutput("pg_config", "--bindir");
  const directory = await mkdtemp(path.join(tmpdir(), "wafi-postgres-"));
  const owner = await getClusterOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();

  async function runClusterProgram(name: string, ...programArguments: string[]): Promise<void> {
    const allArguments = ["--pgdata=data", ...programArguments];
    await runProgram(path.join(binaryDirectory, name), allArguments, { cwd: directory, ...owner });
  }

  const serverOptions = `-p ${port} -h 127.0.0.1 -k ${directory}`;
  const start = () => runClusterProgram("pg_ctl", "--log=log", "-o", serverOptions, "start");
  const crash = () => runClusterProgram("pg_ctl", "--mode=immediate", "stop");
  await runClusterProgram(
    "initdb",
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--locale=C",
    "--no-sync",
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/wafi`,
    start,
    crash,
    remove: () => crash().finally(() => rm(directory, { recursive: true, force: true })),
  };
}
