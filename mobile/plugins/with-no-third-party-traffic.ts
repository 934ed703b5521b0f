// Config plugin: removes the push entitlement and stops ML Kit's usage reporting, which libraries add.
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

/** ML Kit finds Google's logging endpoint through this service, and drops its events without it. */
const LOGGING_DISCOVERY_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/**
 * ML Kit for iOS has no switch for its reporting. App Transport Security refuses a pinned domain whose key has
 * another SHA-256 digest, and no key has a digest of all zeros.
 */
const UNREACHABLE_DOMAINS = {
  "googleapis.com": {
    NSIncludesSubdomains: true,
    NSPinnedLeafIdentities: [{ "SPKI-SHA256-BASE64": Buffer.alloc(32).toString("base64") }],
  },
};

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

const withoutAndroidUsageReporting: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = { "android:name": LOGGING_DISCOVERY_SERVICE, "tools:node": "remove" };
    const otherServices = application.service?.filter(
      ({ $ }) => $["android:name"] !== LOGGING_DISCOVERY_SERVICE,
    );
    application.service = [...(otherServices ?? []), { $: attributes }];
    return modConfig;
  });

const withoutIosUsageReporting: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.NSAppTransportSecurity = Object.assign({}, infoPlist.NSAppTransportSecurity, {
      NSPinnedDomains: UNREACHABLE_DOMAINS,
    });
    return modConfig;
  });

const withNoThirdPartyTraffic: ConfigPlugin = (config) =>
  withoutIosUsageReporting(withoutAndroidUsageReporting(withoutPushEntitlement(config)));

export default withNoThirdPartyTraffic;
