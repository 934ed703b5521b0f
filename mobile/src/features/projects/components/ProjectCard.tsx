// One project of the grid: thumbnail, status, backup badge, title, type and updated time.
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge, type BadgeProps } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { useIsBackedUp } from "../../../store/backup.store";
import type { Project } from "../../../store/project.types";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { ReelThumbnail } from "../../jobs/components/ReelThumbnail";
import { PhotoThumbnail } from "../../photo-editor/components/PhotoThumbnail";

export const CARD_MARGIN = 6;

const TYPE_LABELS: Record<Project["type"], string> = { photo: "Photo", reel: "Reel", recap: "Recap" };

const STATUS_BADGES: Record<Project["status"], BadgeProps> = {
  draft: { label: "Draft" },
  rendering: { label: "In progress" },
  ready: { label: "Ready", tone: "accent" },
  failed: { label: "Needs a retry", tone: "danger" },
};

function formatAge(updatedAt: string, nowMs: number): string {
  const updatedAtMs = Date.parse(updatedAt);
  return nowMs - updatedAtMs < 60_000 ? "just now" : `${formatDistanceStrict(updatedAtMs, nowMs)} ago`;
}

interface ProjectCardProps {
  project: Project;
  nowMs: number;
  onOpen: () => void;
  onShowActions: () => void;
}

export function ProjectCard({ project, nowMs, onOpen, onShowActions }: ProjectCardProps) {
  const isBackedUp = useIsBackedUp(project);
  return (
    <View style={styles.cell}>
      <Card onPress={onOpen} style={styles.card}>
        <View style={styles.thumbnail}>
          {project.type === "photo" ? (
            <PhotoThumbnail project={project} />
          ) : (
            <ReelThumbnail project={project} />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {project.title}
          </AppText>
          <AppText variant="caption" color="muted">
            {TYPE_LABELS[project.type]} · {formatAge(project.updatedAt, nowMs)}
          </AppText>
          <Row wrap gap="xs" style={styles.badges}>
            <Badge {...STATUS_BADGES[project.status]} />
            {isBackedUp && <Badge icon="cloud-check" label="Backed up" />}
          </Row>
        </View>
      </Card>
      <View style={styles.actions}>
        <View style={styles.actionsBackdrop} />
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${project.title}`}
          fixedColor={fixedColors.white}
          onPress={onShowActions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, margin: CARD_MARGIN },
  card: { flex: 1, padding: spacing.sm },
  thumbnail: {
    aspectRatio: 4 / 5,
    borderRadius: radii.thumbnail,
    overflow: "hidden",
    backgroundColor: fixedColors.ink,
  },
  badges: { marginTop: spacing.sm },
  text: { padding: spacing.xs, paddingTop: spacing.sm },
  actions: { position: "absolute", top: spacing.sm, right: spacing.sm },
  actionsBackdrop: {
    position: "absolute",
    inset: 7,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
});
