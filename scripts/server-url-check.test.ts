import { spawnSync } from "node:child_process";

/** In a process of its own, because the check loads TypeScript through Node's module hooks. */
function runCheck(options, serverUrl) {
  const script = `require("./server-url-check")
    .withServerUrlCheck({ transformer: { getTransformOptions: () => "bundled" } })
    .transformer.getTransformOptions([], ${JSON.stringify(options)})
    .then(console.log, (error) => console.log(error.message))`;
  const env = { ...process.env, WAFI_SERVER_URL: serverUrl };
  return spawnSync(process.execPath, ["-e", script], { cwd: __dirname, env, encoding: "utf8" })
    .stdout;
}

test.each([
  ["android", undefined, "requires a valid WAFI_SERVER_URL. The server URL is not set"],
  ["ios", "http://wafi.example.com", "must use https"],
  ["ios", "https://wafi.example.com", "bundled"],
  ["web", undefined, "bundled"],
])("a release for %s with the server URL %s gives: %s", (platform, serverUrl, expected) => {
  expect(runCheck({ platform, dev: false }, serverUrl)).toContain(expected);
});

test("a development bundle needs no server URL", () => {
  expect(runCheck({ platform: "android", dev: true }, undefined)).toContain("bundled");
});
