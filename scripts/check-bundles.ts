/** Exports the production Hermes bundles, and fails if one holds anything that is not for release. */
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { TEST_LOGINS } from "@/dev/demo/test-logins";

import { exportProject, ROOT_PROJECT } from "./expo";

const PLATFORMS = ["android", "ios"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|testing|e2e)\/|\/lib\/services\/web\/|sqlite-wasm/;
const FORBIDDEN_STRINGS = ["/dev/codes/", ...Object.values(TEST_LOGINS).map(({ phone }) => phone)];

async function listProblems(outputDirectory: string, platform: string): Promise<string[]> {
  const directory = path.join(outputDirectory, "_expo", "static", "js", platform);
  const bundleName = (await readdir(directory)).find((name) => name.endsWith(".hbc"));
  if (!bundleName) return [`no Hermes bundle in ${directory}`];

  const bundlePath = path.join(directory, bundleName);
  const bytecode = await readFile(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, "utf8"),
  );
  console.log(`${platform}: ${sources.length} modules, ${bytecode.length} bytes of bytecode`);
  return [
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    ...FORBIDDEN_STRINGS.filter((text) => bytecode.includes(text)),
  ].map((finding) => `the ${platform} bundle contains ${finding}`);
}

async function checkBundles(): Promise<void> {
  // A release bundle requires a server URL. These bundles are never run, so any valid one serves.
  process.env.WAFI_SERVER_URL ??= "https://wafi.example.com";
  const outputDirectory = await exportProject(ROOT_PROJECT, "native", PLATFORMS, ["--source-maps"]);
  const problems = await Promise.all(
    PLATFORMS.map((platform) => listProblems(outputDirectory, platform)),
  );
  for (const problem of problems.flat()) {
    console.error(`Error: ${problem}`);
    process.exitCode = 1;
  }
}

void checkBundles();
