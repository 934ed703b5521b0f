// The editor of the templates that cut several clips themselves: Cut Edit, Auto Edit and Monthly Recap.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { formatLength } from "@kilosnap/core/reels/trim-range";
import { useState } from "react";
import { IconButton } from "../../../components/IconButton";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { removeClip } from "../../../services/reels/clip-list.service";
import type { Clip } from "../../../store/reel-edit.types";
import { ClipPickerSheet } from "./ClipPickerSheet";
import { ClipRow } from "./ClipRow";
import { DraftScreen } from "./DraftScreen";
import { LastSceneCard } from "./LastSceneCard";
import { SoundRow } from "./SoundRow";
import { SubmitFooter } from "./SubmitFooter";
import { TrimSheet } from "./TrimSheet";
import { describeCapture, TEMPLATE_SUMMARIES } from "../reel-text";

function describeLength({ mediaType, durationMs, trim }: Clip): string {
  if (mediaType === "photo") return "Photo with a slow zoom";
  return trim
    ? `Trimmed to ${formatLength(trim.endMs - trim.startMs)}`
    : `${formatLength(durationMs)} · tap to trim`;
}

export function ClipListEditor({ draft }: { draft: ReelDraft }) {
  const { project } = draft;
  const { templateId, clips, overlay } = project.edit;
  const isRecap = templateId === "recap";
  const [isPicking, setIsPicking] = useState(false);
  const [trimmedClipId, setTrimmedClipId] = useState<string>();
  const trimmedClip = clips.find((clip) => clip.id === trimmedClipId);

  function renderClip(clip: Clip, index: number) {
    return (
      <ClipRow
        key={clip.id}
        projectId={project.id}
        clip={clip}
        actionLabel={`Trim clip ${index + 1}`}
        title={describeCapture(clip, isRecap ? undefined : project.runs[0])}
        subtitle={describeLength(clip)}
        showsStats={!isRecap && overlay !== undefined && index === clips.length - 1}
        onPress={clip.mediaType === "video" ? () => setTrimmedClipId(clip.id) : undefined}
        trailing={
          <IconButton
            icon="close"
            color="muted"
            label={`Remove clip ${index + 1}`}
            disabled={clips.length <= TEMPLATES[templateId].minClips}
            onPress={() => draft.updateClips((current) => removeClip(current, clip.id))}
          />
        }
      />
    );
  }

  return (
    <DraftScreen project={project} footer={<SubmitFooter project={project} />}>
      <AppText color="muted">{TEMPLATE_SUMMARIES[templateId]}</AppText>
      {clips.map(renderClip)}
      {!isRecap && (
        <Button variant="secondary" icon="plus" label="Add clips" onPress={() => setIsPicking(true)} />
      )}
      {isRecap ? <SoundRow draft={draft} /> : <LastSceneCard draft={draft} />}
      {isPicking && <ClipPickerSheet draft={draft} onClose={() => setIsPicking(false)} />}
      {trimmedClip && (
        <TrimSheet draft={draft} clip={trimmedClip} onClose={() => setTrimmedClipId(undefined)} />
      )}
    </DraftScreen>
  );
}
