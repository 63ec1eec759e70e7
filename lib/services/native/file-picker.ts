import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";
import type { FileContent, FilePicker, PhotoOptions, PickError } from "../files";
import { encodeWithinLimit, fitWithin, getPhotoName, JPEG_QUALITY } from "../photo-scaling";
import { hasErrorCode } from "./expo-error";
import { deleteIfPresent } from "./temporary-files";

type PickResult = Result<FileContent, PickError>;

/** `uri` is the picker's copy in the cache directory, never the user's original. */
async function consumeCachedFile(
  uri: string,
  read: (file: File) => Promise<PickResult>,
): Promise<PickResult> {
  const file = new File(uri);
  try {
    return await read(file);
  } catch {
    return createFailure({ code: "file_unreadable" });
  } finally {
    deleteIfPresent(file);
  }
}

async function encodeScaledCopy(
  uri: string,
  maxDimension: number,
  format: SaveFormat,
): Promise<Uint8Array> {
  // The picker's own width and height can be 0, so they come from the decoded image.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scaled = await context.resize(fitWithin(original, maxDimension)).renderAsync();
  const saved = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
  [scaled, original, context].forEach((nativeObject) => nativeObject.release());
  const file = new File(saved.uri);
  return file.bytes().finally(() => deleteIfPresent(file));
}

async function readPhoto(
  result: ImagePicker.ImagePickerResult,
  options: PhotoOptions,
): Promise<PickResult> {
  const asset = result.assets?.[0];
  if (!asset) return createFailure({ code: "canceled" });
  // JPEG would turn a logo's transparent background black.
  const isPng = asset.mimeType === "image/png";
  const format = isPng ? SaveFormat.PNG : SaveFormat.JPEG;
  const name = getPhotoName(asset.fileName, isPng ? "png" : "jpg");
  return consumeCachedFile(asset.uri, async ({ uri }) => {
    const bytes = await encodeWithinLimit(options, (dimension) =>
      encodeScaledCopy(uri, dimension, format),
    );
    return createSuccess({ name, mimeType: `image/${format}`, bytes });
  });
}

export const nativeFilePicker: FilePicker = {
  async takePhoto(options) {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return createFailure({ code: "permission_denied", canAskAgain });
    try {
      return await readPhoto(
        await ImagePicker.launchCameraAsync({ mediaTypes: "images" }),
        options,
      );
    } catch (error) {
      // Before Android 10 the launch also asks for storage. It does not say whether it can ask again.
      if (!hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) throw error;
      return createFailure({ code: "permission_denied", canAskAgain: false });
    }
  },
  // The system photo picker needs no permission.
  pickPhoto: async (options) =>
    readPhoto(await ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" }), options),
  async pickDocument({ mimeTypes, maxByteCount }) {
    const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return createFailure({ code: "canceled" });
    const { name, mimeType = "application/octet-stream" } = asset;
    return consumeCachedFile(asset.uri, async (file) =>
      file.size > maxByteCount
        ? createFailure({ code: "file_too_large", maxByteCount })
        : createSuccess({ name, mimeType, bytes: await file.bytes() }),
    );
  },
};
