// Job status when there is no result: what happened, and the most useful action first.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import type { IconName } from "../../../components/Icon";
import { OnlineButton } from "../../../components/OnlineButton";
import { Screen } from "../../../components/Screen";
import { useSubmitReel } from "../../../hooks/jobs/useSubmitReel";
import { useAppNavigation } from "../../../navigation/routes";
import type { FailureDescription } from "../../../services/jobs/job-failure.mapper";
import type { ReelProject } from "../../../store/project.types";

const REMEDY_ICONS: Record<FailureDescription["remedy"], IconName> = {
  retry: "alert-circle-outline",
  edit: "movie-remove-outline",
  "film-again": "video-outline",
  "mark-shoe": "shoe-sneaker",
};

interface JobFailureViewProps {
  project: ReelProject;
  description: FailureDescription;
}

export function JobFailureView({ project, description: { title, message, remedy } }: JobFailureViewProps) {
  const navigation = useAppNavigation();
  const submitReel = useSubmitReel();
  const projectId = project.id;
  const { templateId } = project.edit;
  const getVariant = (action: typeof remedy) => (action === remedy ? "primary" : "secondary");

  const openEditor = () => navigation.replace("ReelEditor", { projectId });
  const openFilmingGuide = () => navigation.navigate("FilmingGuide", { templateId, projectId });

  const retryButton = (
    <OnlineButton
      variant={getVariant("retry")}
      label="Retry"
      icon="refresh"
      isBusy={submitReel.isPending}
      onPress={() => submitReel.mutate(projectId)}
    />
  );

  return (
    <Screen title={TEMPLATES[templateId].name} layout="fill">
      <EmptyState icon={REMEDY_ICONS[remedy]} title={title} message={message}>
        {remedy === "retry" && retryButton}
        {remedy === "mark-shoe" && (
          <Button
            label="Show us the shoe"
            icon="gesture-tap"
            onPress={() => navigation.navigate("ShoeHint", { projectId })}
          />
        )}
        {(remedy === "mark-shoe" || remedy === "film-again") && (
          <Button
            variant={getVariant("film-again")}
            label="Film again"
            icon="video-outline"
            onPress={openFilmingGuide}
          />
        )}
        <Button variant={getVariant("edit")} label="Edit reel" icon="pencil-outline" onPress={openEditor} />
        {remedy !== "retry" && retryButton}
      </EmptyState>
    </Screen>
  );
}
