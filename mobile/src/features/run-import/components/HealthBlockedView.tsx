// Explains why the health store gives no runs, with the way to fix it and the screenshot fallback.
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { useOpenHealthSettings } from "../../../hooks/run-import/useHealthImport";
import { useAppNavigation } from "../../../navigation/routes";
import type { HealthBlocker } from "../../../services/health/health-import.service";
import { HEALTH_READ_DAYS } from "../../../store/health-sync.store";

type Cause = HealthBlocker | "failed";

const TEXTS: Record<Cause, { title: string; message: string; settingsLabel?: string }> = {
  denied: {
    title: "Health access is off",
    message: "Let Kilosnap read your workouts and distance. It never writes to Health.",
    settingsLabel: "Open Settings",
  },
  empty: {
    title: "No runs found, or Health access is off",
    message: `Kilosnap sees no runs from the last ${HEALTH_READ_DAYS} days. In Settings, under Privacy and then Health, check that it may read workouts and distance.`,
    settingsLabel: "Open Settings",
  },
  "update-required": {
    title: "Install or update Health Connect",
    message: "Your running app shares its runs through Health Connect, which is missing or out of date.",
    settingsLabel: "Get Health Connect",
  },
  unavailable: {
    title: "Health isn’t available on this phone",
    message: "You can still add a run from a screenshot of your running app.",
  },
  failed: {
    title: "Couldn’t read your runs",
    message: "Health didn’t answer. Try again in a moment.",
  },
};

export function HealthBlockedView({ cause, onRetry }: { cause: Cause; onRetry: () => void }) {
  const navigation = useAppNavigation();
  const openSettings = useOpenHealthSettings();
  const { title, message, settingsLabel } = TEXTS[cause];

  return (
    <EmptyState icon="heart-off-outline" title={title} message={message}>
      {settingsLabel !== undefined && (
        <Button label={settingsLabel} icon="open-in-new" onPress={openSettings} />
      )}
      {cause === "failed" && <Button label="Retry" icon="refresh" onPress={onRetry} />}
      <Button
        variant="secondary"
        label="Import screenshot"
        icon="cellphone-screenshot"
        onPress={() => navigation.navigate("ScreenshotImport")}
      />
    </EmptyState>
  );
}
