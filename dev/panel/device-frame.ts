// On a wide window the app runs in a phone-sized iframe, so that its sheets and window size are a phone's.
const MIN_WINDOW_WIDTH = 820;
const PANEL_ELEMENT_ID = "phone-panel";

export function needsDeviceFrame(): boolean {
  return window.parent === window && window.innerWidth >= MIN_WINDOW_WIDTH;
}

export function mountDeviceFrame(): void {
  const frame = Object.assign(document.createElement("iframe"), { src: location.href, title: "Kilosnap" });
  const panel = Object.assign(document.createElement("aside"), {
    id: PANEL_ELEMENT_ID,
    className: "phone-ui",
  });
  document.body.className = "device-frame";
  document.body.replaceChildren(frame, panel);
}

/** Null when the app fills the window. */
export function findPanelElement(): HTMLElement | null {
  return window.parent.document.getElementById(PANEL_ELEMENT_ID);
}
