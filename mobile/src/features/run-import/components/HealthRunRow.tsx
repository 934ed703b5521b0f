// One run of the health store, with its tick box.
import {
  formatDistanceWithUnit,
  formatDuration,
  formatPaceWithUnit,
  formatRunStart,
} from "@kilosnap/core/runs/format";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import type { ImportCandidate } from "../../../services/health/health-candidates";
import { useSetting } from "../../../store/settings.store";
import { spacing } from "../../../theme/tokens";

interface HealthRunRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function HealthRunRow({ candidate: { run, status }, isSelected, onToggle }: HealthRunRowProps) {
  const unit = useSetting("unit");
  const isImported = status === "imported";
  const checkboxIcon = isSelected ? "checkbox-marked" : "checkbox-blank-outline";
  const checkboxProps = { role: "checkbox", "aria-checked": isSelected, onPress: onToggle } as const;

  return (
    <Card style={styles.card} {...(isImported ? {} : checkboxProps)}>
      <Icon name={isImported ? "check" : checkboxIcon} size={26} color={isSelected ? "accent" : "muted"} />
      <View style={styles.summary}>
        <AppText variant="caption" color="muted">
          {formatRunStart(run.startAt)}
        </AppText>
        <AppText variant="figure" maxFontSizeMultiplier={1.5} color={isImported ? "muted" : "text"}>
          {formatDistanceWithUnit(run.distanceM, unit)}
        </AppText>
        {isImported && <Badge label="Imported" />}
        {status === "duplicate" && <Badge label="Recorded twice" />}
      </View>
      <View>
        <AppText variant="strong" align="right" color={isImported ? "muted" : "text"}>
          {formatDuration(run.durationS)}
        </AppText>
        <AppText variant="caption" color="muted" align="right">
          {formatPaceWithUnit(run, unit)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
  summary: { flex: 1 },
});
