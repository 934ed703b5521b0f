// Job status while the job is running.
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Screen } from "../../../components/Screen";
import { useCancelJob } from "../../../hooks/jobs/useCancelJob";
import { useJobProgress, type ActiveStageName } from "../../../store/jobs.store";
import type { ReelProject } from "../../../store/project.types";
import { radii } from "../../../theme/tokens";
import { JobNotice } from "./JobNotice";
import { JobSteps } from "./JobSteps";
import { ReelThumbnail } from "./ReelThumbnail";

/** The window height that the header, steps, notice and footer need; the poster takes the rest. */
const CONTROLS_HEIGHT = 480;
const MIN_POSTER_HEIGHT = 140;

function Poster({ project }: { project: ReelProject }) {
  const height = Math.max(MIN_POSTER_HEIGHT, useWindowDimensions().height - CONTROLS_HEIGHT);
  return (
    <View style={styles.posterArea}>
      <View style={[styles.poster, { height }]}>
        <ReelThumbnail project={project} />
      </View>
    </View>
  );
}

export function JobProgressView({
  project,
  stageName,
}: {
  project: ReelProject;
  stageName: ActiveStageName;
}) {
  const { fraction, isUnreachable } = useJobProgress(project.id);
  const cancelJob = useCancelJob(project.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmCancellation(): void {
    setIsConfirming(false);
    cancelJob.mutate();
  }

  return (
    <Screen
      title={TEMPLATES[project.edit.templateId].name}
      footer={<Button variant="secondary" label="Cancel reel" onPress={() => setIsConfirming(true)} />}
    >
      <Poster project={project} />
      <JobSteps stageName={stageName} fraction={fraction} />
      <JobNotice stageName={stageName} isUnreachable={isUnreachable} />
      {isConfirming && (
        <ConfirmSheet
          title="Stop making this reel?"
          message="What you uploaded is deleted from our server. Your draft stays in My projects."
          confirmLabel="Stop"
          cancelLabel="Keep going"
          onConfirm={confirmCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  posterArea: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  poster: {
    aspectRatio: REEL_FORMAT.width / REEL_FORMAT.height,
    borderRadius: radii.card,
    overflow: "hidden",
  },
});
