import { once } from "node:events";
import { createServer } from "node:http";

import { findFreePort } from "@/testing/free-port";

import { createRequestSender } from "./http-client";

describe("a request", () => {
  let server;
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  async function sendTo(handleRequest, config = {}) {
    const port = await findFreePort();
    server = createServer(handleRequest).listen(port, "127.0.0.1");
    await once(server, "listening");
    return createRequestSender(`http://127.0.0.1:${port}`, () => "secret")({ url: "/", ...config });
  }

  const answerWith = (status, body) => (_request, response) => response.writeHead(status).end(body);

  test("carries the bearer token", async () => {
    const result = await sendTo((request, response) =>
      response.end(JSON.stringify(request.headers.authorization)),
    );

    expect(result).toEqual({ ok: true, value: "Bearer secret" });
  });

  test("succeeds with an empty body", async () => {
    expect(await sendTo(answerWith(204))).toMatchObject({ ok: true });
  });

  test("fails with the server's code and delay", async () => {
    const body = JSON.stringify({
      code: "destination_locked",
      message: "",
      retryAfterSeconds: 600,
    });

    const { error } = await sendTo(answerWith(429, body));

    expect(error).toEqual({ code: "destination_locked", retryAfterSeconds: 600 });
  });

  test.each([
    [413, "payload_too_large"],
    [502, "service_unavailable"],
    [200, "service_unavailable"],
  ])("reads a page with status %i from a proxy as %s", async (status, code) => {
    expect((await sendTo(answerWith(status, "<html></html>"))).error).toEqual({ code });
  });

  test("fails with timeout when no answer comes", async () => {
    expect((await sendTo(() => {}, { timeout: 50 })).error).toEqual({ code: "timeout" });
  });

  test("fails with unreachable when the connection drops", async () => {
    expect((await sendTo((request) => request.destroy())).error).toEqual({ code: "unreachable" });
  });
});
