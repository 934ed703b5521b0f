// A month's name and totals above its runs.
import { formatDistanceWithUnit } from "@kilosnap/core/runs/format";
import { formatMonthTitle, type RunMonth } from "@kilosnap/core/runs/months";
import { sumRunTotals } from "@kilosnap/core/runs/run";
import { formatCount } from "@kilosnap/core/text";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Row } from "../../../components/Row";
import { useSetting } from "../../../store/settings.store";
import { spacing } from "../../../theme/tokens";

export function MonthHeader({ month }: { month: RunMonth }) {
  const unit = useSetting("unit");
  const distance = formatDistanceWithUnit(sumRunTotals(month.runs).distanceM, unit);
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <AppText role="heading" variant="heading">
        {formatMonthTitle(month)}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatCount(month.runs.length, "run")} · {distance}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
