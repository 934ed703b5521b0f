// Config plugin: Health Connect's "privacy policy" link opens the Privacy screen.
// The library's own plugin sends that intent to the main activity without a URL, where JavaScript cannot see it.
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

const ACTIVITY_NAME = "HealthRationaleActivity";
const PRIVACY_URL = "kilosnap://privacy";

function createActivitySource(packageName: string): string {
  return `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val privacyIntent = Intent(Intent.ACTION_VIEW, Uri.parse("${PRIVACY_URL}"))
    startActivity(privacyIntent.setPackage(packageName).addFlags(Intent.FLAG_ACTIVITY_NEW_TASK))
    finish()
  }
}
`;
}

function createNamedElements(name: string) {
  return [{ $: { "android:name": name } }];
}

/** Receives the link up to Android 13. */
const RATIONALE_ACTIVITY = {
  $: {
    "android:name": `.${ACTIVITY_NAME}`,
    "android:exported": "true",
    "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
  } as const,
  "intent-filter": [{ action: createNamedElements("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE") }],
};

/** Receives the link from Android 14 on. */
const PERMISSION_USAGE_ALIAS = {
  $: {
    "android:name": "ViewPermissionUsageActivity",
    "android:exported": "true",
    "android:targetActivity": `.${ACTIVITY_NAME}`,
    "android:permission": "android.permission.START_VIEW_PERMISSION_USAGE",
  } as const,
  "intent-filter": [
    {
      action: createNamedElements("android.intent.action.VIEW_PERMISSION_USAGE"),
      category: createNamedElements("android.intent.category.HEALTH_PERMISSIONS"),
    },
  ],
};

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const isApplied = application.activity?.some(({ $ }) => $["android:name"] === `.${ACTIVITY_NAME}`);
    if (!isApplied) {
      (application.activity ??= []).push(RATIONALE_ACTIVITY);
      (application["activity-alias"] ??= []).push(PERMISSION_USAGE_ALIAS);
    }
    return modConfig;
  });

const withActivitySource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const packageName = AndroidConfig.Package.getPackage(modConfig);
      if (packageName === null) throw new Error("android.package is not set in the app config");
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = join(platformProjectRoot, "app/src/main/java", ...packageName.split("."));
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${ACTIVITY_NAME}.kt`), createActivitySource(packageName));
      return modConfig;
    },
  ]);

const withHealthRationale: ConfigPlugin = (config) => withActivitySource(withManifestEntries(config));

export default withHealthRationale;
