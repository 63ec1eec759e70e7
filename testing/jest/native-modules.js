// Each library's own Jest replacement for its native module.
require("react-native-gesture-handler/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders only the rows that fit its measured size, and Jest has no layout engine.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The Android date dialog is a native module, which the library asks for when it is imported.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
// The app loads its fonts before the first screen; otherwise each icon would load its own.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// With Node's Buffer present, this package takes Expo's UTF-8-only TextDecoder for a complete one.
// A phone has no Buffer, so loading it without one runs the code that a phone runs.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding-lite.js");
  } finally {
    globalThis.Buffer = Buffer;
  }
});
