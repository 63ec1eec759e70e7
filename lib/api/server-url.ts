const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** For production entries. Throws unless `serverUrl` is `https`, or `http` on loopback. */
export function requireSecureServerUrl(serverUrl: string | undefined): string {
  if (!serverUrl) throw new Error("The server URL is not set");
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol === "https:" || (protocol === "http:" && LOOPBACK_HOSTS.includes(hostname))) {
    return serverUrl;
  }
  throw new Error(`The server URL must use https unless it is on loopback: ${serverUrl}`);
}
