// Places the phone panel beside the device frame, or behind a button on a narrow window.
import { useState } from "react";
import { createPortal } from "react-dom";
import { updatePhoneState, usePhoneStore } from "../phone/phone.store";
import { SystemDialog } from "../stand-ins/SystemDialog";
import { findPanelElement } from "./device-frame";
import { DeviceSection } from "./DeviceSection";
import { HealthSection } from "./HealthSection";
import { LibrarySection } from "./LibrarySection";
import { MailboxSection } from "./MailboxSection";
import { NotificationsSection } from "./NotificationsSection";
import { ShareSection } from "./ShareSection";

const panel = (
  <div>
    <DeviceSection />
    <MailboxSection />
    <NotificationsSection />
    <ShareSection />
    <HealthSection />
    <LibrarySection />
  </div>
);

export function PanelHost() {
  const isInBackground = usePhoneStore((state) => state.isInBackground);
  const [isOpen, setIsOpen] = useState(false);
  const panelElement = findPanelElement();

  return (
    <>
      {isInBackground && (
        <button className="phone-background" onClick={() => void updatePhoneState({ isInBackground: false })}>
          Kilosnap is in the background. Click to return.
        </button>
      )}
      {panelElement ? (
        createPortal(panel, panelElement)
      ) : (
        <button className="phone-panel-button" onClick={() => setIsOpen(true)}>
          Phone panel
        </button>
      )}
      {isOpen && (
        <SystemDialog title="Phone panel" onCancel={() => setIsOpen(false)}>
          {panel}
        </SystemDialog>
      )}
    </>
  );
}
