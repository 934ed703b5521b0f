// The Info.plist, entitlements and Android manifest that Expo generates from app.config.ts.
import { afterEach, describe, expect, test } from "@jest/globals";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import createConfig from "../../app.config";

interface ManifestElement {
  $: Record<string, string>;
}

const introspection = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
  cwd: join(__dirname, "../.."),
  env: {
    ...process.env,
    APP_VARIANT: "",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_API_URL: "https://api.example.com",
  },
  encoding: "utf8",
});
const { ios, android } = JSON.parse(introspection)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listNames(elements: ManifestElement[], { isRemoved }: { isRemoved: boolean }): string[] {
  return elements
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("Android", () => {
  test("declares only the permissions that the app uses, and no health write", () => {
    expect(listNames(manifest["uses-permission"], { isRemoved: false })).toEqual([
      "CAMERA",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
      "health.READ_DISTANCE",
      "health.READ_EXERCISE",
      "health.READ_HEALTH_DATA_HISTORY",
      "health.READ_HEALTH_DATA_IN_BACKGROUND",
    ]);
  });

  test("routes both of Health Connect's rationale intents to the privacy activity", () => {
    const activity = application.activity.find(
      ({ $ }: ManifestElement) => $["android:name"] === ".HealthRationaleActivity",
    );
    expect(JSON.stringify(activity)).toContain("ACTION_SHOW_PERMISSIONS_RATIONALE");
    expect(application["activity-alias"]).toMatchObject([
      { $: { "android:targetActivity": ".HealthRationaleActivity" } },
    ]);
  });

  test("allows neither cleartext traffic nor a backup to Google", () => {
    expect(application.$).toMatchObject({
      "android:usesCleartextTraffic": "false",
      "android:allowBackup": "false",
    });
  });

  test("removes ML Kit's usage reporting", () => {
    expect(listNames(application.service, { isRemoved: true })).toEqual([
      expect.stringMatching(/TransportBackendDiscovery$/),
    ]);
  });
});

describe("iOS", () => {
  const usageKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();

  test("asks only for what the app uses", () => {
    expect(usageKeys.map((key) => key.replace("UsageDescription", ""))).toEqual([
      "NSCamera",
      "NSHealthShare",
      "NSHealthUpdate",
      "NSMicrophone",
      "NSPhotoLibraryAdd",
      "NSPhotoLibrary",
    ]);
  });

  test("explains each permission in its own words", () => {
    for (const key of usageKeys) expect(ios.infoPlist[key]).toMatch(/^Kilosnap /);
  });

  test("is entitled to HealthKit, without clinical records or push", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.healthkit": true,
      "com.apple.developer.healthkit.access": [],
    });
  });

  test("allows no cleartext traffic", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSPinnedDomains: expect.anything(),
    });
  });

  test("pins ML Kit's reporting hosts to a digest that no key has", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSPinnedDomains).toEqual({
      "googleapis.com": {
        NSIncludesSubdomains: true,
        NSPinnedLeafIdentities: [{ "SPKI-SHA256-BASE64": `${"A".repeat(43)}=` }],
      },
    });
  });
});

test("names no server, for updates or anything else", () => {
  const nativeConfig = JSON.stringify([ios.infoPlist, ios.expoPlist, application]);
  expect(nativeConfig).not.toMatch(/https?:\/\//);
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

describe("the backend's address", () => {
  afterEach(() => {
    delete process.env.APP_VARIANT;
    delete process.env.EXPO_PUBLIC_API_URL;
  });

  test.each(["", "api.example.com", "http://api.example.com"])("%j stops a production build", (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    expect(createConfig).toThrow("EXPO_PUBLIC_API_URL must be");
  });

  test("may be plain HTTP in a development build", () => {
    Object.assign(process.env, {
      APP_VARIANT: "development",
      EXPO_PUBLIC_API_URL: "http://192.168.1.20:3000",
    });
    expect(createConfig().ios?.infoPlist?.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });
});
