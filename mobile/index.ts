// The production entry: builds the native adapters and hands them to the app.
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createNativeAdapters } from "./native/adapters";
import { registerBackgroundTask } from "./native/background-task";
import { deleteScratchFiles } from "./native/local-files";
import { App } from "./src/App";
import { runBackgroundWork } from "./src/services/background.service";

// The bundler inlines the value after app.config.ts has validated it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

const adapters = createNativeAdapters(apiUrl);

void preventAutoHideAsync();
deleteScratchFiles();
registerBackgroundTask(() => runBackgroundWork(adapters));
registerRootComponent(() => createElement(App, { adapters }));
