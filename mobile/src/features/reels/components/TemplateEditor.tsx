// Shows the step that a draft is at: choosing its run or its first clips, or its template's own editor.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { useOpenGuide } from "../../../hooks/reels/useOpenGuide";
import { useReelDraft, type ReelDraft } from "../../../hooks/reels/useReelDraft";
import type { ReelProject } from "../../../store/project.types";
import { spacing } from "../../../theme/tokens";
import { FILMING_GUIDES } from "../../filming/filming-guides";
import { FreeEditor } from "../../free-edit/components/FreeEditor";
import { TEMPLATE_SUMMARIES } from "../reel-text";
import { AutoEditStart } from "./AutoEditStart";
import { ClipListEditor } from "./ClipListEditor";
import { ClipPicker } from "./ClipPicker";
import { DraftScreen } from "./DraftScreen";
import { KmSplitsEditor } from "./KmSplitsEditor";
import { RunRequiredState } from "./RunRequiredState";
import { SingleClipEditor } from "./SingleClipEditor";

function FirstPickStep({ draft, onDone }: { draft: ReelDraft; onDone: () => void }) {
  const { templateId } = draft.project.edit;
  const openGuide = useOpenGuide(draft.project);
  const footer = FILMING_GUIDES[templateId] && (
    <Button icon="video-outline" label="Film it now" onPress={openGuide} />
  );
  return (
    <DraftScreen project={draft.project} layout="fill" footer={footer}>
      <AppText color="muted" style={styles.summary}>
        {TEMPLATE_SUMMARIES[templateId]}
      </AppText>
      <ClipPicker draft={draft} onDone={onDone} />
    </DraftScreen>
  );
}

export function TemplateEditor({ initialProject }: { initialProject: ReelProject }) {
  const draft = useReelDraft(initialProject);
  const { templateId, clips } = draft.project.edit;
  const [run] = draft.project.runs;
  const [firstClip] = clips;
  const [isPicking, setIsPicking] = useState(firstClip === undefined);
  if (!firstClip && !isPicking) setIsPicking(true);

  if (templateId === "kmsplits" || (templateId === "autoedit" && isPicking)) {
    const RunEditor = templateId === "kmsplits" ? KmSplitsEditor : AutoEditStart;
    if (run) return <RunEditor draft={draft} run={run} />;
    return (
      <DraftScreen project={draft.project} layout="fill">
        <RunRequiredState templateId={templateId} />
      </DraftScreen>
    );
  }
  if (firstClip && TEMPLATES[templateId].maxClips === 1)
    return <SingleClipEditor draft={draft} clip={firstClip} />;
  if (!firstClip || isPicking) return <FirstPickStep draft={draft} onDone={() => setIsPicking(false)} />;
  return templateId === "free" ? (
    <FreeEditor draft={draft} firstClip={firstClip} />
  ) : (
    <ClipListEditor draft={draft} />
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
