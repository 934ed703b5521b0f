// Changes the clips of a draft that already has some.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { Sheet } from "../../../components/Sheet";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { ClipPicker } from "./ClipPicker";

export function ClipPickerSheet({ draft, onClose }: { draft: ReelDraft; onClose: () => void }) {
  const { maxClips } = TEMPLATES[draft.project.edit.templateId];
  return (
    <Sheet title={maxClips === 1 ? "Choose a clip" : "Choose clips"} layout="fill" onClose={onClose}>
      <ClipPicker draft={draft} onDone={onClose} />
    </Sheet>
  );
}
