import Decimal from "decimal.js";

import type { Ledger } from "@/lib/db/ledger";
import { createParty } from "@/lib/db/parties";
import { getValueOrThrow } from "@/lib/ledger";
import type { FileContent } from "@/lib/services/files";

/** One white pixel. */
export const PNG_FILE: FileContent = {
  name: "cheque.png",
  mimeType: "image/png",
  bytes: new Uint8Array(
    Buffer.from(
      "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGP4DwQACfsD/fteaysAAAAASUVORK5CYII=",
      "base64",
    ),
  ),
};

export const PDF_FILE: FileContent = {
  name: "contract.pdf",
  mimeType: "application/pdf",
  bytes: new Uint8Array(Buffer.from("%PDF-1.4\n%%EOF\n")),
};

/** A page that claims to be a photo. */
export const MISLABELED_FILE: FileContent = {
  name: "photo.jpg",
  mimeType: "image/jpeg",
  bytes: new Uint8Array(Buffer.from("<html><script>alert(1)</script></html>")),
};

export async function addSupplier(ledger: Ledger, name = "Petra"): Promise<string> {
  return getValueOrThrow(await createParty(ledger, { kind: "supplier", name })).id;
}

export async function addShareholder(
  ledger: Ledger,
  name: string,
  percent: Decimal.Value,
): Promise<string> {
  const sharePercent = new Decimal(percent);
  return getValueOrThrow(await createParty(ledger, { kind: "shareholder", name, sharePercent })).id;
}
