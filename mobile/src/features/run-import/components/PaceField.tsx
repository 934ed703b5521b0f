// The live pace, compared with the screenshot's own when it has one.
import { formatPaceWithUnit, NO_PACE } from "@kilosnap/core/runs/format";
import { isPaceImpossible, isSamePace } from "@kilosnap/core/runs/pace-check";
import type { RunTotals, Unit } from "@kilosnap/core/runs/run";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { FieldCard } from "./FieldCard";

const IMPOSSIBLE_PACE_MESSAGE = "That’s faster than anyone runs. For hours, type the time like 1:02:00.";

interface PaceFieldProps {
  totals: RunTotals | undefined;
  unit: Unit;
  screenshotPace?: RunTotals | null;
}

export function PaceField({ totals, unit, screenshotPace }: PaceFieldProps) {
  const isMatch = totals && screenshotPace && isSamePace(totals, screenshotPace);
  const comparison = screenshotPace && (
    <Row style={styles.comparison}>
      <AppText variant="caption" color="muted" align="right">
        {isMatch
          ? "Matches the screenshot"
          : `The screenshot says ${formatPaceWithUnit(screenshotPace, unit)}`}
      </AppText>
      {isMatch && <Icon name="check-circle" color="success" />}
    </Row>
  );

  return (
    <FieldCard
      label="Pace"
      trailing={comparison}
      flagMessage={totals && isPaceImpossible(totals) ? IMPOSSIBLE_PACE_MESSAGE : undefined}
    >
      <AppText variant="figure" maxFontSizeMultiplier={1.5} aria-live="polite">
        {totals ? formatPaceWithUnit(totals, unit) : NO_PACE}
      </AppText>
    </FieldCard>
  );
}

const styles = StyleSheet.create({ comparison: { maxWidth: "58%" } });
