const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Returns the origin of a production build's server. Only a loopback address may use `http`. */
export function parseServerUrl(setting: unknown): string {
  if (typeof setting !== "string" || setting === "") {
    throw new Error("The app was built without WAFI_SERVER_URL, such as https://wafi.example.com");
  }
  const { protocol, hostname, origin } = new URL(setting);
  const isLoopback = protocol === "http:" && LOOPBACK_HOSTNAMES.includes(hostname);
  if (protocol !== "https:" && !isLoopback) {
    throw new Error(`The server URL must use https, but it is "${setting}"`);
  }
  return origin;
}
