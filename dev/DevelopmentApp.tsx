// Loads the simulated phone, then renders the app with its stand-ins beside the phone panel.
import { App } from "@kilosnap/mobile/src/App";
import { useEffect, useState } from "react";
import { PanelHost } from "./panel/PanelHost";
import { loadBlobs } from "./phone/blob-store";
import { phoneControls } from "./phone/controls";
import { getPhoneState, loadPhoneState, updatePhoneState } from "./phone/phone.store";
import { adapters } from "./stand-ins/adapters";
import { SystemDialogHost } from "./stand-ins/SystemDialog";

async function startPhone(): Promise<void> {
  const start = performance.now();
  await Promise.all([loadPhoneState(), loadBlobs()]);
  if (getPhoneState().isNew) {
    await phoneControls.loadSamples();
    await updatePhoneState({ isNew: false });
  }
  window.phone = phoneControls;
  // Benchmarks subtract this from the app's start-up time.
  performance.measure("phone-start", { start });
}

export function DevelopmentApp() {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    void startPhone().then(() => setIsStarted(true));
  }, []);

  if (!isStarted) return null;
  return (
    <>
      <App adapters={adapters} />
      <SystemDialogHost />
      <PanelHost />
    </>
  );
}
