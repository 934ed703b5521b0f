// One run of the health store, with its tick box.
import { StyleSheet } from "react-native";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { RunSummary } from "../../../components/RunSummary";
import type { ImportCandidate } from "../../../services/health/health-candidates";
import { spacing } from "../../../theme/tokens";

interface HealthRunRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function HealthRunRow({ candidate: { run, status }, isSelected, onToggle }: HealthRunRowProps) {
  const isImported = status === "imported";
  const checkboxIcon = isSelected ? "checkbox-marked" : "checkbox-blank-outline";
  const checkboxProps = { role: "checkbox", "aria-checked": isSelected, onPress: onToggle } as const;

  return (
    <Card style={styles.card} {...(isImported ? {} : checkboxProps)}>
      <Row gap="md">
        <Icon name={isImported ? "check" : checkboxIcon} size={26} color={isSelected ? "accent" : "muted"} />
        <RunSummary run={run}>
          {isImported && <Badge label="Imported" />}
          {status === "duplicate" && <Badge label="Recorded twice" />}
        </RunSummary>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
