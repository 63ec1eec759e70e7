import { startWebApp } from "@/testing/web-app";

/** Workers inherit the two addresses through the environment. */
export default async function setUpWebApp(): Promise<() => Promise<void>> {
  const { appUrl, serverUrl, stop } = await startWebApp();
  process.env.WAFI_TEST_APP_URL = appUrl;
  process.env.WAFI_TEST_SERVER_URL = serverUrl;
  return stop;
}
