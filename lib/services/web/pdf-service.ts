import { Asset } from "expo-asset";
import { sanitizeFileName } from "../file-name";
import type { HtmlDocument, PdfService } from "../files";

const FRAME_ID = "wafi-print-frame";
/** Some browsers still read the frame after `afterprint`, while they spool the job. */
const FRAME_RETENTION_MS = 60_000;

async function printInFrame({ name, html }: HtmlDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  frame.id = FRAME_ID;
  frame.tabIndex = -1;
  frame.setAttribute("aria-hidden", "true");
  frame.sandbox.add("allow-same-origin", "allow-modals");
  Object.assign(frame.style, { position: "fixed", width: "0", height: "0", border: "0" });
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });

  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error("The print frame was detached before it loaded");
  const fontLoads: Promise<FontFace>[] = [];
  frameWindow.document.fonts.forEach((font) => fontLoads.push(font.load()));
  await Promise.all(fontLoads);

  frameWindow.addEventListener("afterprint", () => {
    setTimeout(() => frame.remove(), FRAME_RETENTION_MS);
  });
  // Chromium names the saved PDF after the top page's title.
  const pageTitle = document.title;
  document.title = sanitizeFileName(name);
  frameWindow.print();
  document.title = pageTitle;
}

export const webPdfService: PdfService = {
  paperFormats: ["a4", "roll58", "roll80"],
  print: printInFrame,
  share: printInFrame,
  getFontUrl: async (assetModule) =>
    new URL(Asset.fromModule(assetModule).uri, window.location.href).href,
};
