import { DEV_PROJECT, exportProject } from "@/scripts/expo";

import { startDevServer } from "./dev-server";

export interface WebApp {
  appUrl: string;
  serverUrl: string;
  stop(): Promise<void>;
}

/**
 * Exports the dev project and serves it from a dev server with a temporary database. With
 * `WAFI_TEST_APP_URL` and `WAFI_TEST_SERVER_URL` set, it uses that running `npm run dev` instead.
 */
export async function startWebApp(): Promise<WebApp> {
  const { WAFI_TEST_APP_URL: appUrl, WAFI_TEST_SERVER_URL: serverUrl } = process.env;
  if (appUrl && serverUrl) return { appUrl, serverUrl, stop: async () => undefined };

  const webDirectory = await exportProject(DEV_PROJECT, "web", ["web"], ["--no-minify"]);
  const server = await startDevServer({ environment: { WAFI_WEB_DIRECTORY: webDirectory } });
  return { appUrl: server.url, serverUrl: server.url, stop: server.stop };
}
