// Sums up a reel's closing stats and its sound, and opens the sheet that changes them.
import { OVERLAY_STYLES, resolveStyle } from "@kilosnap/core/overlay/build-scene";
import type { Run } from "@kilosnap/core/runs/run";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ChipGroup } from "../../../components/ChipGroup";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { Toggle } from "../../../components/Toggle";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { attachRun } from "../../../services/reels/reel-draft.service";
import { showError } from "../../../services/toast.service";
import { useRuns } from "../../../store/runs.store";
import { OverlayControls } from "../../overlay/components/OverlayControls";
import { LastScenePreview } from "./LastScenePreview";
import { RunChooser } from "./RunChooser";
import { SoundRow } from "./SoundRow";

const POSITION_OPTIONS = [
  { value: "auto", label: "Auto" },
  { value: "top", label: "Top" },
  { value: "middle", label: "Middle" },
] as const;

function LastSceneSheet({ draft, onClose }: { draft: ReelDraft; onClose: () => void }) {
  const { project } = draft;
  const { overlay, templateId } = project.edit;
  const [latestRun] = useRuns();
  const run = project.runs[0] ?? latestRun;
  // These templates chose their clips by the run's times.
  const isRunFixed = templateId === "kmsplits" || templateId === "autoedit";
  const showStats = (statsRun: Run) => void attachRun(project, statsRun).catch(showError);

  return (
    <Sheet title="Last scene" onClose={onClose}>
      <LastScenePreview project={project} />
      {run && overlay && (
        <OverlayControls
          run={run}
          options={overlay}
          onChange={(options) => draft.updateEdit({ overlay: options })}
        />
      )}
      <View>
        <ListRow
          title="Stats"
          subtitle={run ? undefined : "Import a run to end on its stats."}
          trailing={
            <>
              {run && overlay && !isRunFixed && <RunChooser run={run} onChange={showStats} />}
              <Toggle
                label="Stats"
                value={overlay !== undefined}
                disabled={!run}
                onChange={(isOn) => (isOn && run ? showStats(run) : draft.updateEdit({ overlay: undefined }))}
              />
            </>
          }
        />
        {overlay && (
          <Row justify="space-between" wrap>
            <AppText variant="strong">Position</AppText>
            <ChipGroup
              label="Stats position"
              options={POSITION_OPTIONS}
              value={overlay.position ?? "auto"}
              onChange={(value) =>
                draft.updateEdit({
                  overlay: { ...overlay, position: value === "auto" ? undefined : value },
                })
              }
            />
          </Row>
        )}
        <SoundRow draft={draft} />
      </View>
    </Sheet>
  );
}

export function LastSceneCard({ draft }: { draft: ReelDraft }) {
  const [isOpen, setIsOpen] = useState(false);
  const { overlay, muted } = draft.project.edit;
  const [run] = draft.project.runs;
  const styleName = run && overlay ? OVERLAY_STYLES[resolveStyle(run, overlay.style)].name : "No stats";
  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        <Row>
          <AppText variant="strong" style={styles.title}>
            Last scene
          </AppText>
          <AppText variant="caption" color="muted" align="right">
            {styleName} · sound {muted ? "off" : "on"}
          </AppText>
          <Icon name="chevron-right" />
        </Row>
      </Card>
      {isOpen && <LastSceneSheet draft={draft} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1 } });
