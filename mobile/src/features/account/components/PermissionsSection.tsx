// Account: the state of each permission, with a way to change it.
import { Chip } from "../../../components/Chip";
import type { IconName } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { usePermission, type PermissionName } from "../../../hooks/usePermission";
import type { PermissionState } from "../../../services/adapters/permission.types";
import { SettingsSection } from "./SettingsSection";

const STATE_LABELS: Record<PermissionState, string> = {
  undetermined: "Not asked yet",
  granted: "Allowed",
  limited: "Selected items only",
  denied: "Off",
};

interface PermissionRowProps {
  name: PermissionName;
  title: string;
  icon: IconName;
  stateLabels?: Record<PermissionState, string>;
}

function PermissionRow({ name, title, icon, stateLabels = STATE_LABELS }: PermissionRowProps) {
  const { state, changePermission } = usePermission(name);
  const action = state === "undetermined" ? "Allow" : "Settings";
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={state && stateLabels[state]}
      trailing={<Chip label={action} accessibilityLabel={`${title}: ${action}`} onPress={changePermission} />}
    />
  );
}

// HealthKit never reveals a denial, so "Allowed" could be untrue.
const HEALTH_STATE_LABELS = { ...STATE_LABELS, granted: "Set up, read-only" };

export function PermissionsSection() {
  return (
    <SettingsSection title="Permissions">
      <PermissionRow name="health" title="Health" icon="heart-pulse" stateLabels={HEALTH_STATE_LABELS} />
      <PermissionRow name="library" title="Photos" icon="image-multiple-outline" />
      <PermissionRow name="notifier" title="Notifications" icon="bell-outline" />
      <PermissionRow name="camera" title="Camera" icon="video-outline" />
    </SettingsSection>
  );
}
