import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { build } from "esbuild";

const PAGE_HTML = '<!doctype html><script src="/page.js"></script>';

/**
 * Serves the browser's services without the app, so that a test can interrupt a
 * transaction or a start-up at an exact point.
 */
export async function startPageServer(): Promise<{ url: string; stop(): void }> {
  const { outputFiles } = await build({
    entryPoints: {
      page: path.join(__dirname, "page.ts"),
      worker: path.join(__dirname, "../../lib/services/web/database/worker.ts"),
    },
    bundle: true,
    write: false,
    outdir: "/",
    loader: { ".wasm": "file" },
    define: { "import.meta": "globalThis.__ExpoImportMetaRegistry" },
  });
  const server = createServer(({ url }, response) => {
    const file = outputFiles.find((output) => [url, `${url}.js`].includes(output.path));
    response.setHeader("Content-Type", file ? "text/javascript" : "text/html");
    response.end(file?.contents ?? PAGE_HTML);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    stop: () => void server.close(),
  };
}
