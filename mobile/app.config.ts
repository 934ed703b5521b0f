// The native build's configuration. docs/phone-build.md describes its two settings.
import type { ExpoConfig } from "expo/config";
import { z } from "zod";

const APP_ID = "app.kilosnap";
const INK = "#111318";
/** Volt, darkened so that a notification's icon stays visible on a light shade. */
const NOTIFICATION_COLOR = "#3F7A0C";

const PERMISSION_TEXTS = {
  health: "Kilosnap reads your runs so that their distance, time and pace fill in by themselves.",
  // The App Store refuses a HealthKit app without this text, even one that never asks to write.
  healthWrite: "Kilosnap never writes to Health.",
  photos: "Kilosnap finds the photos and videos that you took on your runs.",
  savePhotos: "Kilosnap saves your finished photos and reels to your library.",
  camera: "Kilosnap uses the camera when you record a clip for a reel.",
  microphone: "Kilosnap records sound with the clips that you film for a reel.",
};

const HEALTH_PERMISSIONS = [
  "android.permission.health.READ_EXERCISE",
  "android.permission.health.READ_DISTANCE",
  "android.permission.health.READ_HEALTH_DATA_HISTORY",
  "android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND",
];

/** Added by Expo's project template or by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_MEDIA_LOCATION",
  "android.permission.READ_MEDIA_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

function assertValidApiUrl(apiUrl: string | undefined, isDevelopment: boolean): void {
  if (z.url({ protocol: isDevelopment ? /^https?$/ : /^https$/ }).safeParse(apiUrl).success) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the backend's https:// address, but is ${JSON.stringify(apiUrl) ?? "not set"}. ` +
      "An http:// address needs APP_VARIANT=development.",
  );
}

export default function createConfig(): ExpoConfig {
  const isDevelopment = process.env.APP_VARIANT === "development";
  assertValidApiUrl(process.env.EXPO_PUBLIC_API_URL, isDevelopment);

  return {
    name: "Kilosnap",
    slug: "kilosnap",
    scheme: "kilosnap",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopment },
      },
    },
    android: {
      package: APP_ID,
      // Android's own backup would copy health data to Google.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: INK,
      },
      permissions: HEALTH_PERMISSIONS,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      // Listed first because mods run in reverse order, and it removes what later plugins add.
      "./plugins/with-no-third-party-traffic.ts",
      "./plugins/with-health-rationale.ts",
      // Health Connect needs Android 8.
      ["expo-build-properties", { android: { minSdkVersion: 26, usesCleartextTraffic: isDevelopment } }],
      ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: INK }],
      [
        "react-native-health",
        {
          healthSharePermission: PERMISSION_TEXTS.health,
          healthUpdatePermission: PERMISSION_TEXTS.healthWrite,
        },
      ],
      [
        "expo-media-library",
        {
          photosPermission: PERMISSION_TEXTS.photos,
          savePhotosPermission: PERMISSION_TEXTS.savePhotos,
          granularPermissions: ["photo", "video"],
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      [
        "expo-camera",
        {
          cameraPermission: PERMISSION_TEXTS.camera,
          microphonePermission: PERMISSION_TEXTS.microphone,
          barcodeScannerEnabled: false,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: NOTIFICATION_COLOR }],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-background-task",
    ],
  };
}
