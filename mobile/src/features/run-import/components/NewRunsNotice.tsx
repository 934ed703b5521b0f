// Tells the runner about runs in the health store that still await a choice.
import { formatCount } from "@kilosnap/core/text";
import { Notice } from "../../../components/Notice";
import { useAppNavigation } from "../../../navigation/routes";
import { usePendingRunCount } from "../../../store/health-sync.store";

export function NewRunsNotice() {
  const navigation = useAppNavigation();
  const runCount = usePendingRunCount();
  if (runCount === 0) return null;
  return (
    <Notice
      icon="heart-pulse"
      message={`${formatCount(runCount, "run")} found in Health`}
      action={{ label: "Review", onPress: () => navigation.navigate("HealthImport") }}
    />
  );
}
