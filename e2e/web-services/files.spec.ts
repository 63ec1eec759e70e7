import { readFileSync } from "node:fs";
import { expect, test, type Page } from "@playwright/test";
import UPNG from "upng-js";
import { startPageServer } from "./page-server";

let server: Awaited<ReturnType<typeof startPageServer>>;

test.beforeAll(async () => {
  server = await startPageServer();
});
test.afterAll(() => server.stop());
test.beforeEach(({ page }) => page.goto(server.url));

async function chooseFile(
  page: Page,
  name: string,
  mimeType: string,
  buffer: Buffer,
): Promise<void> {
  await (await page.waitForEvent("filechooser")).setFiles({ name, mimeType, buffer });
}

function pickPhoto(page: Page): Promise<unknown> {
  return page.evaluate(async () => {
    const result = await window.services.filePicker.pickPhoto({ maxDimension: 100 });
    if (!result.ok) return result.error;
    const { bytes, ...file } = result.value;
    const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    return { ...file, width, height };
  });
}

function downloadExport(page: Page): Promise<unknown> {
  return page.evaluate(() =>
    window.services.fileSharing.download({
      url: "/export",
      headers: { Authorization: "Bearer token" },
      name: "ledger.json",
      mimeType: "application/json",
    }),
  );
}

test("scales a picked photo down to a JPEG", async ({ page }) => {
  const png = Buffer.from(
    UPNG.encode([new Uint8Array(400 * 200 * 4).fill(200).buffer], 400, 200, 0),
  );
  const [, photo] = await Promise.all([
    chooseFile(page, "scan.png", "image/png", png),
    pickPhoto(page),
  ]);
  expect(photo).toEqual({ name: "scan.jpg", mimeType: "image/jpeg", width: 100, height: 50 });
});

test("reports a photo that is not an image as unreadable", async ({ page }) => {
  const [, error] = await Promise.all([
    chooseFile(page, "scan.png", "image/png", Buffer.from("text")),
    pickPhoto(page),
  ]);
  expect(error).toEqual({ code: "file_unreadable" });
});

test("downloads with the request's headers and saves under the given name", async ({ page }) => {
  await page.route("**/export", (route) =>
    route.fulfill({ body: route.request().headers().authorization }),
  );
  const [download] = await Promise.all([page.waitForEvent("download"), downloadExport(page)]);
  expect(download.suggestedFilename()).toBe("ledger.json");
  expect(readFileSync(await download.path(), "utf8")).toBe("Bearer token");
});

test("reports a refused download as a failure", async ({ page }) => {
  await page.route("**/export", (route) => route.fulfill({ status: 401, body: "{}" }));
  expect(await downloadExport(page)).toEqual({ ok: false, error: { code: "download_failed" } });
});
