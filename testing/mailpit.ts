import { spawn } from "node:child_process";
import { once } from "node:events";

import { findFreePort } from "./free-port";
import { waitUntilResponding } from "./wait-until";

export interface Mailpit {
  smtpUrl: string;
  apiUrl: string;
  stop(): void;
}

/** Starts the `mailpit` on `PATH`, a real SMTP server, on loopback. */
export async function startMailpit(): Promise<Mailpit> {
  const smtpAddress = `127.0.0.1:${await findFreePort()}`;
  const httpAddress = `127.0.0.1:${await findFreePort()}`;
  const flags = ["--disable-version-check", "--smtp-disable-rdns", "--quiet"];
  const child = spawn("mailpit", ["--smtp", smtpAddress, "--listen", httpAddress, ...flags], {
    stdio: "inherit",
  });
  await once(child, "spawn");
  const apiUrl = `http://${httpAddress}`;
  await waitUntilResponding(`${apiUrl}/readyz`);
  return { smtpUrl: `smtp://${smtpAddress}`, apiUrl, stop: () => void child.kill() };
}

/** Waits for a message to `recipient`, and returns the six-digit code in the latest one. */
export async function readMailedCode(apiUrl: string, recipient: string): Promise<string> {
  const url = `${apiUrl}/view/latest.txt?query=${encodeURIComponent(`to:${recipient}`)}`;
  await waitUntilResponding(url);
  const text = await (await fetch(url)).text();
  const code = /\d{6}/.exec(text)?.[0];
  if (!code) throw new Error(`The message to ${recipient} has no code: ${text}`);
  return code;
}
