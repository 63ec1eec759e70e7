/** Starts the dev server, seeds the demo shops and starts Metro. Ending one ends the other. */
import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { seedDemoShops } from "@/dev/demo/seed";
import { getDevServerBinary } from "@/testing/dev-server";

import { DEV_PROJECT, spawnExpo } from "./expo";

const appPort = process.env.WAFI_APP_PORT ?? "8081";
const children: ChildProcess[] = [];

function exitWithChild(child: ChildProcess): void {
  children.push(child);
  child.on("exit", (exitCode) => process.exit(exitCode ?? 0));
}

/** Resolves to the server's port. The server itself explains a failure, such as no PostgreSQL. */
async function startServer(): Promise<string> {
  console.log("Building the dev server. The first build takes a few minutes.");
  const server = spawn(await getDevServerBinary(), { stdio: ["ignore", "pipe", "inherit"] });
  exitWithChild(server);
  await once(server, "spawn");
  return new Promise((resolve) => {
    createInterface(server.stdout).on("line", (line) => {
      console.log(line);
      const [, port] = /^Listening on .*:(\d+)$/.exec(line) ?? [];
      if (port) resolve(port);
    });
  });
}

async function startDevelopment(): Promise<void> {
  const serverPort = await startServer();
  await seedDemoShops(`http://127.0.0.1:${serverPort}`);
  console.log(`Open http://localhost:${appPort} and pick a test login.`);
  const expoArguments = ["start", "--dev-client", "--port", appPort, ...process.argv.slice(2)];
  exitWithChild(spawnExpo(DEV_PROJECT, expoArguments, { EXPO_PUBLIC_SERVER_PORT: serverPort }));
}

process.on("exit", () => children.forEach((child) => child.kill()));
process.on("SIGINT", () => process.exit());
process.on("SIGTERM", () => process.exit());
void startDevelopment();
