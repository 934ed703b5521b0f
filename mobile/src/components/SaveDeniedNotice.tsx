// Explains why a photo or reel was not saved to Photos, and links to Settings.
import { useAdapters } from "../hooks/useAdapters";
import { showError } from "../services/toast.service";
import { Notice } from "./Notice";

export function SaveDeniedNotice() {
  const { system } = useAdapters();
  return (
    <Notice
      icon="image-off-outline"
      tone="warning"
      message="Kilosnap isn’t allowed to add to Photos. Allow it in Settings, or use Share."
      action={{ label: "Settings", onPress: () => void system.openAppSettings().catch(showError) }}
    />
  );
}
