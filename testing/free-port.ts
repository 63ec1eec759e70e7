import { randomInt } from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

const MAX_ATTEMPT_COUNT = 50;

/** 0 lets the system choose, unless `WAFI_TEST_PORT_RANGE` is set, such as to `20000-20999`. */
function chooseCandidatePort(): number {
  const [firstPort, lastPort] = (process.env.WAFI_TEST_PORT_RANGE ?? "").split("-").map(Number);
  return firstPort && lastPort ? randomInt(firstPort, lastPort + 1) : 0;
}

/** A loopback port that nothing listens on. */
export async function findFreePort(): Promise<number> {
  for (let attempt = 1; ; attempt++) {
    const server = createServer().listen(chooseCandidatePort(), "127.0.0.1");
    try {
      await once(server, "listening");
      const { port } = server.address() as AddressInfo;
      await once(server.close(), "close");
      return port;
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
