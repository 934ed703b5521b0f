// Follows a project's job, and leads to Preview once the reel is on the phone.
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { ScreenProps } from "../../../navigation/routes";
import { describeJobFailure, type FailureDescription } from "../../../services/jobs/job-failure.mapper";
import { watchJob } from "../../../services/jobs/job-notification.service";
import { useJob } from "../../../store/jobs.store";
import { useReelProject } from "../../../store/projects.store";
import { JobFailureView } from "../components/JobFailureView";
import { JobProgressView } from "../components/JobProgressView";
import { MissingReelView } from "../components/MissingReelView";

/** A restored project has no job: jobs are not part of a backup. */
const NO_JOB_DESCRIPTION: FailureDescription = {
  title: "Your reel isn’t finished",
  message: "It isn’t being made on this phone. Your draft is safe.",
  remedy: "retry",
};

export function JobStatusScreen({ navigation, route }: ScreenProps<"JobStatus">) {
  const { projectId } = route.params;
  const project = useReelProject(projectId);
  const stage = useJob(projectId)?.stage;
  const isReady = project?.status === "ready" || stage?.name === "saved";

  useFocusEffect(useCallback(() => watchJob(projectId), [projectId]));
  useFocusEffect(
    useCallback(() => {
      if (isReady) navigation.replace("Preview", { projectId });
    }, [isReady, navigation, projectId]),
  );

  if (project === undefined) return <MissingReelView />;
  if (project.status === "ready" || stage?.name === "saved") {
    return <JobProgressView project={project} stageName="downloading" />;
  }
  if (stage === undefined) return <JobFailureView project={project} description={NO_JOB_DESCRIPTION} />;
  if (stage.name === "failed") {
    const description = describeJobFailure(stage.failure, project.edit.clips);
    return <JobFailureView project={project} description={description} />;
  }
  return <JobProgressView project={project} stageName={stage.name} />;
}
