// Config plugin: removes the push entitlement and ML Kit's Android usage reporting, which libraries add.
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

/** ML Kit finds Google's logging endpoint through this service, and drops its events without it. */
const LOGGING_DISCOVERY_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

const withoutUsageReporting: ConfigPlugin = (config) =>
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

const withNoThirdPartyTraffic: ConfigPlugin = (config) =>
  withoutUsageReporting(withoutPushEntitlement(config));

export default withNoThirdPartyTraffic;
