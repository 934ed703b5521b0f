// A template in the gallery: its illustration, how many clips it takes and its filming guide.
import { COVER_VIEW_BOX, drawTemplateCover } from "@kilosnap/core/art/template-covers";
import { TEMPLATES, type TemplateId } from "@kilosnap/core/reels/templates";
import { listKmSlots } from "@kilosnap/core/runs/km-slots";
import type { Run } from "@kilosnap/core/runs/run";
import { formatCount } from "@kilosnap/core/text";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Artwork } from "../../../components/Artwork";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useIsOnline } from "../../../hooks/useSystemState";
import { createDefaultOverlay } from "../../../services/reels/reel-draft.service";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { FILMING_GUIDES } from "../../filming/filming-guides";
import { OverlayView } from "../../overlay/components/OverlayView";
import { TEMPLATE_SUMMARIES } from "../reel-text";

interface TemplateCardProps {
  templateId: TemplateId;
  run: Run | undefined;
  /** Lays the card out as a row across the screen. */
  isWide: boolean;
  onOpen: () => void;
  onOpenGuide: () => void;
}

function describeClipCount(templateId: TemplateId, run: Run | undefined): string {
  if (templateId === "autoedit") return "Any photos or clips";
  const { minClips, maxClips } = TEMPLATES[templateId];
  if (templateId === "recap") return `Clips from ${minClips}+ runs`;
  if (templateId === "kmsplits") {
    const slotCount = run ? listKmSlots(run).length : 0;
    return slotCount > 1 ? `${slotCount} clips, one per km` : "1 clip per km";
  }
  return minClips === maxClips ? formatCount(minClips, "clip") : `${minClips}–${maxClips} clips`;
}

export function TemplateCard({ templateId, run, isWide, onOpen, onOpenGuide }: TemplateCardProps) {
  const isOnline = useIsOnline();
  const { name } = TEMPLATES[templateId];
  const clipCount = describeClipCount(templateId, run);
  const caption = isWide ? `${TEMPLATE_SUMMARIES[templateId]} ${clipCount}.` : clipCount;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${caption}${isOnline ? "" : ", Offline"}`}
        accessibilityHint={TEMPLATE_SUMMARIES[templateId]}
        disabled={!isOnline}
        onPress={onOpen}
        style={[styles.body, isWide && styles.wideBody]}
      >
        <View aria-hidden style={[styles.cover, isWide && styles.wideCover]}>
          <Artwork content={drawTemplateCover(templateId)} viewBox={COVER_VIEW_BOX} />
          {templateId === "kmsplits" && run && (
            <View style={styles.stats}>
              <OverlayView run={run} options={createDefaultOverlay(templateId, run)} isThumbnail />
            </View>
          )}
        </View>
        <View style={isWide ? styles.wideText : styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </View>
      </Touchable>
      {!isOnline && (
        <View aria-hidden style={styles.offline}>
          <Badge label="Offline" icon="wifi-off" />
        </View>
      )}
      {FILMING_GUIDES[templateId] && (
        <Touchable aria-label={`Filming guide for ${name}`} onPress={onOpenGuide} style={styles.guide}>
          <Icon name="video-outline" size={18} color="accent" />
          <AppText variant="label">Filming guide</AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.sm },
  body: { flexGrow: 1 },
  cover: { aspectRatio: 1, borderRadius: radii.thumbnail, overflow: "hidden" },
  wideBody: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  wideCover: { width: 104 },
  wideText: { flex: 1 },
  stats: { position: "absolute", top: "3%", left: "10%", width: "80%", height: "50%" },
  text: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  offline: { position: "absolute", top: spacing.lg, left: spacing.lg },
  guide: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
