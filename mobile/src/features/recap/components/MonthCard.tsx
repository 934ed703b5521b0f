// A month in the recap picker: its totals, and how many of its runs have videos.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { formatDistanceWithUnit, formatDuration } from "@kilosnap/core/runs/format";
import { sumRunTotals } from "@kilosnap/core/runs/run";
import { formatCount } from "@kilosnap/core/text";
import { CoverImage } from "../../../components/CoverImage";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import type { RecapMonth } from "../../../services/reels/recap.service";
import { useSetting } from "../../../store/settings.store";
import { radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

const MAX_THUMBNAIL_COUNT = 5;

export function canMakeRecap({ scenes }: RecapMonth): boolean {
  return scenes.length >= TEMPLATES.recap.minClips;
}

export function MonthCard({
  month,
  isSelected,
  onSelect,
}: {
  month: RecapMonth;
  isSelected: boolean;
  onSelect: () => void;
}) {
  const styles = useStyles();
  const unit = useSetting("unit");
  const { distanceM, durationS } = sumRunTotals(month.runs);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row justify="space-between">
        <AppText variant="heading">{month.name}</AppText>
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? "accent" : "muted"}
        />
      </Row>
      <Row gap="md" wrap>
        <AppText variant="figure">{formatDistanceWithUnit(distanceM, unit)}</AppText>
        <AppText variant="figure" color="muted">
          {formatDuration(durationS)}
        </AppText>
      </Row>
      <AppText variant="caption" color={canMakeRecap(month) ? "muted" : "warning"}>
        {formatCount(month.runs.length, "run")} · {month.scenes.length} with videos
      </AppText>
      {month.scenes.length > 0 && (
        <Row gap="xs">
          {month.scenes.slice(0, MAX_THUMBNAIL_COUNT).map(({ video }) => (
            <CoverImage key={video.id} uri={video.previewUri} style={styles.thumbnail} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs },
  selected: { borderColor: colors.accent },
  thumbnail: { width: 48, height: 64, marginTop: spacing.xs, borderRadius: radii.thumbnail },
}));
