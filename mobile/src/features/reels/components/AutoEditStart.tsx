// Auto Edit before anything is picked: what was found on the run, and the one button that does the rest.
import { BEST_CUTS_LIMITS } from "@kilosnap/core/api/best-cuts";
import type { Run } from "@kilosnap/core/runs/run";
import { selectSpread } from "@kilosnap/core/spread";
import { formatCount } from "@kilosnap/core/text";
import { StyleSheet, View } from "react-native";
import { CoverImage } from "../../../components/CoverImage";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { OnlineButton } from "../../../components/OnlineButton";
import { useAutoEdit } from "../../../hooks/reels/useAutoEdit";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { useAppNavigation } from "../../../navigation/routes";
import { radii, spacing } from "../../../theme/tokens";
import { TEMPLATE_SUMMARIES } from "../reel-text";
import { DraftScreen } from "./DraftScreen";
import { LastSceneCard } from "./LastSceneCard";
import { LibraryGate } from "./LibraryGate";
import { UploadNote } from "./SubmitFooter";

const COLLAGE_TILE_COUNT = 4;

export function AutoEditStart({ draft, run }: { draft: ReelDraft; run: Run }) {
  const { project } = draft;
  const navigation = useAppNavigation();
  const { photos, videos, queries, makeReel, isBusy } = useAutoEdit(project, run);
  const assets = [...photos, ...videos];

  if (assets.length === 0 || !queries.every((query) => query.isSuccess)) {
    return (
      <DraftScreen project={project} layout="fill">
        <LibraryGate queries={queries}>
          <EmptyState
            icon="image-off-outline"
            title="Nothing from this run"
            message="Auto Edit uses photos and clips of up to 60 seconds, taken during a run or within 2 hours after it."
          >
            <Button
              label="Choose clips myself"
              onPress={() => navigation.replace("ReelEditor", { templateId: "cutedit", runId: run.id })}
            />
          </EmptyState>
        </LibraryGate>
      </DraftScreen>
    );
  }

  const footer = (
    <>
      <OnlineButton
        label={isBusy ? "Picking your best shots…" : "Make reel"}
        icon="creation"
        isBusy={isBusy}
        onPress={makeReel}
      />
      <UploadNote />
    </>
  );
  return (
    <DraftScreen project={project} footer={footer}>
      <View style={styles.collage}>
        {selectSpread(assets, COLLAGE_TILE_COUNT).map((asset) => (
          <CoverImage key={asset.id} uri={asset.previewUri} style={styles.tile} />
        ))}
      </View>
      <AppText color="muted">{TEMPLATE_SUMMARIES.autoedit}</AppText>
      <Card style={styles.contents}>
        {photos.length > 0 && (
          <ListRow
            icon="image-multiple-outline"
            title={formatCount(photos.length, "photo")}
            subtitle={`Uploaded so we can pick up to ${BEST_CUTS_LIMITS.maxSuggestionCount}`}
          />
        )}
        {videos.length > 0 && (
          <ListRow
            icon="movie-open-outline"
            title={formatCount(videos.length, "clip")}
            subtitle="We pick the best part of each"
          />
        )}
      </Card>
      <LastSceneCard draft={draft} />
    </DraftScreen>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexGrow: 1,
    minHeight: 140,
    flexDirection: "row",
    gap: spacing.xs,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  tile: { flex: 1 },
  contents: { paddingVertical: spacing.xs },
});
