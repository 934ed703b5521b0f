// Account: unit, theme and reminders.
import { AppText } from "../../../components/AppText";
import { ChipGroup, UNIT_OPTIONS } from "../../../components/ChipGroup";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Row";
import { Toggle } from "../../../components/Toggle";
import { usePermission } from "../../../hooks/usePermission";
import { showError } from "../../../services/toast.service";
import { updateSettings, useSetting, type Settings } from "../../../store/settings.store";
import { SettingsSection } from "./SettingsSection";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

function changeSettings(changes: Partial<Settings>): void {
  updateSettings(changes).catch(showError);
}

export function PreferencesSection() {
  const unit = useSetting("unit");
  const theme = useSetting("theme");
  const remindersOn = useSetting("remindersOn");
  const notifications = usePermission("notifier");
  const areRemindersBlocked = remindersOn && notifications.state === "denied";

  function toggleReminders(isOn: boolean): void {
    changeSettings({ remindersOn: isOn });
    if (isOn && notifications.state === "undetermined") notifications.request.mutate();
  }

  return (
    <SettingsSection title="Preferences">
      <Row wrap justify="space-between">
        <AppText variant="strong">Unit</AppText>
        <ChipGroup
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(value) => changeSettings({ unit: value })}
        />
      </Row>
      <Row wrap justify="space-between">
        <AppText variant="strong">Theme</AppText>
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => changeSettings({ theme: value })}
        />
      </Row>
      <ListRow
        title="Post-run reminders"
        subtitle={
          areRemindersBlocked
            ? "Allow notifications below to get them."
            : "30 minutes after a new run arrives from Health."
        }
        trailing={<Toggle label="Post-run reminders" value={remindersOn} onChange={toggleReminders} />}
      />
    </SettingsSection>
  );
}
