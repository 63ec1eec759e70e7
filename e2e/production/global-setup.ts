import { exportProject, ROOT_PROJECT } from "@/scripts/expo";
import { startMailpit } from "@/testing/mailpit";
import { startProductionServer } from "@/testing/production-server";

/** Serves the build in `WAFI_WEB_DIRECTORY`, or else a new one. Workers inherit the addresses. */
export default async function setUpProduction(): Promise<() => Promise<void>> {
  const webDirectory =
    process.env.WAFI_WEB_DIRECTORY ?? (await exportProject(ROOT_PROJECT, "web", ["web"]));
  const mailpit = await startMailpit();
  process.once("exit", mailpit.stop);
  const server = await startProductionServer({ webDirectory, smtpUrl: mailpit.smtpUrl });
  process.env.WAFI_TEST_SERVER_URL = server.url;
  process.env.WAFI_TEST_MAILPIT_URL = mailpit.apiUrl;
  return server.stop;
}
