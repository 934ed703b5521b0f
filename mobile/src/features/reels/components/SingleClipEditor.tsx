// The editor of the templates that put an effect on one clip: Shoe Aura, Freeze, Spider Shot and Web Shooter.
import { useState } from "react";
import { IconButton } from "../../../components/IconButton";
import { useOpenGuide } from "../../../hooks/reels/useOpenGuide";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import type { Clip } from "../../../store/reel-edit.types";
import { AuraColourCard } from "./AuraColourCard";
import { ClipPickerSheet } from "./ClipPickerSheet";
import { ClipTrimmer } from "./ClipTrimmer";
import { DraftScreen } from "./DraftScreen";
import { LastSceneCard } from "./LastSceneCard";
import { SubmitFooter } from "./SubmitFooter";

export function SingleClipEditor({ draft, clip }: { draft: ReelDraft; clip: Clip }) {
  const { project } = draft;
  const { aura } = project.edit;
  const openGuide = useOpenGuide(project);
  const [isPicking, setIsPicking] = useState(false);
  const actions = (
    <>
      <IconButton icon="video-outline" label="Filming guide" onPress={openGuide} />
      <IconButton icon="swap-horizontal" label="Change the clip" onPress={() => setIsPicking(true)} />
    </>
  );

  return (
    <DraftScreen project={project} actions={actions} footer={<SubmitFooter project={project} />}>
      <ClipTrimmer key={clip.id} draft={draft} clip={clip} />
      {aura && (
        <AuraColourCard
          colour={aura.colour}
          onChange={(colour) => draft.updateEdit({ aura: { ...aura, colour } })}
        />
      )}
      <LastSceneCard draft={draft} />
      {isPicking && <ClipPickerSheet draft={draft} onClose={() => setIsPicking(false)} />}
    </DraftScreen>
  );
}
