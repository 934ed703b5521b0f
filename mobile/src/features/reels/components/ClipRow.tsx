// One scene in a list: a thumbnail and two lines that open it, and a second action at the end.
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { Touchable } from "../../../components/Touchable";
import type { Clip } from "../../../store/reel-edit.types";
import { radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { ClipThumbnail } from "./ClipThumbnail";

interface ClipRowProps {
  projectId: string;
  /** Absent draws the row as an empty slot. */
  clip: Clip | undefined;
  /** What a press does; it starts the accessible name. */
  actionLabel: string;
  title: string;
  subtitle: string;
  showsStats: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ClipRow({ projectId, clip, title, subtitle, onPress, ...props }: ClipRowProps) {
  const styles = useStyles();
  const badgeLabel = props.showsStats ? "Stats here" : undefined;
  const content = (
    <Row style={styles.content}>
      {props.leading}
      {clip ? (
        <ClipThumbnail projectId={projectId} clip={clip} style={styles.thumbnail} />
      ) : (
        <Row justify="center" style={styles.thumbnail}>
          <Icon name="plus" />
        </Row>
      )}
      <View style={styles.fill}>
        <Row gap="xs" wrap>
          <AppText variant="strong">{title}</AppText>
          {badgeLabel !== undefined && <Badge label={badgeLabel} tone="accent" />}
        </Row>
        <AppText variant="caption" color={clip ? "muted" : "warning"}>
          {subtitle}
        </AppText>
      </View>
    </Row>
  );

  return (
    <Card style={[styles.card, !clip && styles.emptyCard]}>
      {onPress ? (
        <Touchable
          aria-label={[props.actionLabel, title, badgeLabel, subtitle].filter(Boolean).join(", ")}
          onPress={onPress}
          style={styles.fill}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {props.trailing}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", padding: 0 },
  emptyCard: { paddingRight: spacing.sm, borderStyle: "dashed", borderColor: colors.warning },
  fill: { flex: 1 },
  content: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  thumbnail: { width: 46, height: 60, borderRadius: radii.thumbnail, backgroundColor: colors.border },
}));
