// The frame of a reel editor: the template's name, its run, and the editor's own content.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { formatTimestamp } from "@kilosnap/core/runs/format";
import type { ComponentProps } from "react";
import { AppText } from "../../../components/AppText";
import { Screen } from "../../../components/Screen";
import type { ReelProject } from "../../../store/project.types";
import { useSetting } from "../../../store/settings.store";
import { describeRun } from "../reel-text";

type DraftScreenProps = Omit<ComponentProps<typeof Screen>, "title"> & { project: ReelProject };

export function DraftScreen({ project, ...screenProps }: DraftScreenProps) {
  const unit = useSetting("unit");
  const [run] = project.runs;
  const { name, maxClips } = TEMPLATES[project.edit.templateId];
  const caption = run && maxClips > 1 && (
    <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
      {project.type === "recap" ? formatTimestamp(run.startAt, "MMM yyyy") : describeRun(run, unit)}
    </AppText>
  );
  return <Screen title={name} actions={caption} {...screenProps} />;
}
