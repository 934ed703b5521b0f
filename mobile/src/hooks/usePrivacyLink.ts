// Opens the Privacy screen for `kilosnap://privacy`, to which Health Connect's rationale intent is mapped.
import { addEventListener, getLinkingURL } from "expo-linking";
import { useEffect } from "react";
import { navigationRef } from "../navigation/routes";

const PRIVACY_URL = "kilosnap://privacy";

function openUrl(url: string | null): void {
  if (url === PRIVACY_URL) navigationRef.navigate("Privacy");
}

export function usePrivacyLink(): void {
  useEffect(() => {
    openUrl(getLinkingURL());
    const subscription = addEventListener("url", ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, []);
}
