import { createFailure, createSuccess } from "@/lib/ledger/result";
import type { FilePicker } from "../files";
import { encodeWithinLimit, fitWithin, getPhotoName, JPEG_QUALITY } from "../photo-scaling";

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

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function encodeScaledJpeg(file: File, maxDimension: number): Promise<Uint8Array> {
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
  return readBytes(await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }));
}

async function createFileResult(
  name: string,
  mimeType: string,
  bytes: Promise<Uint8Array>,
): ReturnType<FilePicker["pickDocument"]> {
  try {
    return createSuccess({ name, mimeType, bytes: await bytes });
  } catch {
    return createFailure({ code: "file_unreadable" });
  }
}

export const webFilePicker: FilePicker = {
  async pickPhoto(options) {
    const file = await chooseFile(["image/*"]);
    if (!file) return createFailure({ code: "canceled" });
    const bytes = encodeWithinLimit(options, (dimension) => encodeScaledJpeg(file, dimension));
    return createFileResult(getPhotoName(file.name, "jpg"), "image/jpeg", bytes);
  },
  async pickDocument({ mimeTypes, maxByteCount }) {
    const file = await chooseFile(mimeTypes);
    if (!file) return createFailure({ code: "canceled" });
    if (file.size > maxByteCount) return createFailure({ code: "file_too_large", maxByteCount });
    return createFileResult(file.name, file.type || "application/octet-stream", readBytes(file));
  },
};
