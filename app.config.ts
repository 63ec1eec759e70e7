import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.wafi.ledger";
const BRAND_COLOR = "#0a7ea4";

const config: ExpoConfig = {
  name: "Wafi",
  slug: "wafi",
  scheme: "wafi",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  extra: { serverUrl: process.env.WAFI_SERVER_URL },
  locales: { ar: "./locales/native/ar.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { LSApplicationQueriesSchemes: ["whatsapp", "whatsapp-smb"] },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would hold the databases without their keys, which stay in the Keystore.
    allowBackup: false,
    googleServicesFile: process.env.WAFI_GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.WRITE_CONTACTS",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-sqlite", { useSQLCipher: true }],
    ["expo-secure-store", { configureAndroidBackup: false }],
    // No `supportsRTL`: on iOS it resets the direction to the device's at every reload, so an app
    // language with the other direction would reload without end. React Native allows RTL by default.
    ["expo-localization", { supportedLocales: ["ar", "en"] }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Wafi uses the camera to attach a photo to a receipt or a debt.",
        photosPermission: "Wafi opens your photos to attach one to a receipt or a debt.",
        microphonePermission: false,
      },
    ],
    [
      "expo-contacts",
      { contactsPermission: "Wafi reads the contact you pick to fill in a name and phone." },
    ],
    ["expo-local-authentication", { faceIDPermission: "Wafi uses Face ID to unlock your ledger." }],
    ["expo-notifications", { icon: "./assets/adaptive-icon-monochrome.png", color: BRAND_COLOR }],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Wafi uses Bluetooth to print on your receipt printer.",
      },
    ],
    [
      "expo-build-properties",
      { android: { manifestQueries: { package: ["com.whatsapp", "com.whatsapp.w4b"] } } },
    ],
    "@react-native-community/datetimepicker",
    "expo-font",
  ],
};

export default config;
