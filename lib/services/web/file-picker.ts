import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { FilePicker } from "../files";
import { fitWithin, getPhotoName, JPEG_QUALITY } from "../photo-scaling";

function chooseFile(mimeTypes: readonly string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = mimeTypes.join(",");
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

async function encodeScaledJpeg(file: File, maxDimension: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = fitWithin(bitmap, maxDimension);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

async function readBlob(
  name: string,
  blobSource: Blob | Promise<Blob>,
): ReturnType<FilePicker["pickDocument"]> {
  try {
    const blob = await blobSource;
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return createSuccess({ name, mimeType: blob.type || "application/octet-stream", bytes });
  } catch {
    return createFailure({ code: "file_unreadable" });
  }
}

export const webFilePicker: FilePicker = {
  async pickPhoto({ maxDimension }) {
    const file = await chooseFile(["image/*"]);
    if (!file) return createFailure({ code: "canceled" });
    return readBlob(getPhotoName(file.name, "jpg"), encodeScaledJpeg(file, maxDimension));
  },
  async pickDocument({ mimeTypes, maxByteCount }) {
    const file = await chooseFile(mimeTypes);
    if (!file) return createFailure({ code: "canceled" });
    if (file.size > maxByteCount) return createFailure({ code: "file_too_large", maxByteCount });
    return readBlob(file.name, file);
  },
};
