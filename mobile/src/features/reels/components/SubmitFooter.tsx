// The button that sends a draft off to be rendered, or the reason why it cannot be sent yet.
import { formatLength } from "@kilosnap/core/reels/trim-range";
import { AppText } from "../../../components/AppText";
import { ErrorText } from "../../../components/ErrorText";
import { OnlineButton } from "../../../components/OnlineButton";
import { useSubmitReel } from "../../../hooks/jobs/useSubmitReel";
import { findSubmitProblem, getReelLength } from "../../../services/reels/reel-length.service";
import type { ReelProject } from "../../../store/project.types";

export function UploadNote() {
  return (
    <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.2}>
      Uploads are deleted once it’s made.
    </AppText>
  );
}

export function SubmitFooter({ project }: { project: ReelProject }) {
  const submitReel = useSubmitReel();
  const problem = findSubmitProblem(project);
  const lengthMs = getReelLength(project.edit);
  return (
    <>
      <ErrorText message={problem} />
      <OnlineButton
        label={lengthMs > 0 ? `Make reel · ${formatLength(lengthMs)}` : "Make reel"}
        icon="creation"
        disabled={problem !== undefined}
        isBusy={submitReel.isPending}
        onPress={() => submitReel.mutate(project.id)}
      />
      <UploadNote />
    </>
  );
}
