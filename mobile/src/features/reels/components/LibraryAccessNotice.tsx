// Explains that clips may be missing because the app cannot see the whole library.
import { Notice } from "../../../components/Notice";
import { usePermission } from "../../../hooks/usePermission";

export function LibraryAccessNotice() {
  const { state, changePermission } = usePermission("library");
  if (state === undefined || state === "granted") return null;
  return (
    <Notice
      icon="image-lock-outline"
      tone="warning"
      message="Allow access to all your videos and Kilosnap finds the right ones for you."
      action={{ label: "Allow", onPress: changePermission }}
    />
  );
}
