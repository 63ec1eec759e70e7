import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { nativeFilePicker } from "./file-picker";

const mockCache = new Map();

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-file-system", () => ({
  File: function (uri) {
    return {
      uri,
      exists: mockCache.has(uri),
      size: mockCache.get(uri)?.length,
      bytes: async () => mockCache.get(uri),
      delete: () => mockCache.delete(uri),
    };
  },
}));

/** The saved "image" holds its own width and height. */
function installPhoto(asset, size) {
  mockCache.set("original", []);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "original", ...asset }],
  });
  const createContext = ({ width, height }) => ({
    resize: createContext,
    release() {},
    renderAsync: async () => ({
      width,
      height,
      release() {},
      async saveAsync() {
        mockCache.set("scaled", [width, height]);
        return { uri: "scaled" };
      },
    }),
  });
  ImageManipulator.manipulate.mockReturnValue(createContext(size));
}

test("scales a large photo down and leaves no copy in the cache", async () => {
  installPhoto({ fileName: "IMG_1.HEIC", mimeType: "image/heic" }, { width: 3000, height: 4000 });
  expect(await nativeFilePicker.pickPhoto({ maxDimension: 1600 })).toEqual({
    ok: true,
    value: { name: "IMG_1.jpg", mimeType: "image/jpeg", bytes: [1200, 1600] },
  });
  expect(mockCache.size).toBe(0);
});

test("keeps a small PNG's size and format", async () => {
  installPhoto({ fileName: "logo.png", mimeType: "image/png" }, { width: 200, height: 100 });
  expect((await nativeFilePicker.pickPhoto({ maxDimension: 1600 })).value).toEqual({
    name: "logo.png",
    mimeType: "image/png",
    bytes: [200, 100],
  });
});

test("returns a denied camera permission as a value", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  expect(await nativeFilePicker.takePhoto({ maxDimension: 1600 })).toEqual({
    ok: false,
    error: { code: "permission_denied", canAskAgain: false },
  });
});

test("returns a storage permission that the camera's launch was denied as a value", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error("User rejected permissions"), {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    }),
  );
  expect((await nativeFilePicker.takePhoto({ maxDimension: 1600 })).error).toEqual({
    code: "permission_denied",
    canAskAgain: false,
  });
});

test("rejects an oversize document and deletes its copy", async () => {
  mockCache.set("document", new Uint8Array(11));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "document", name: "scan.pdf" }] });
  expect(await nativeFilePicker.pickDocument({ mimeTypes: [], maxByteCount: 10 })).toEqual({
    ok: false,
    error: { code: "file_too_large", maxByteCount: 10 },
  });
  expect(mockCache.size).toBe(0);
});
