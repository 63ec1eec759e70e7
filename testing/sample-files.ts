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

/** HTML with the name and MIME type of a JPEG. */
export const MISLABELED_FILE: FileContent = {
  name: "photo.jpg",
  mimeType: "image/jpeg",
  bytes: new Uint8Array(Buffer.from("<html><script>alert(1)</script></html>")),
};
