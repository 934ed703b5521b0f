// Loads a photo project and opens the editor on it.
import { EmptyState, ErrorState } from "../../../components/EmptyState";
import { LoadingState } from "../../../components/LoadingState";
import { Screen } from "../../../components/Screen";
import { usePhotoSample } from "../../../hooks/photo/usePhotoSample";
import type { ScreenProps } from "../../../navigation/routes";
import type { PhotoProject } from "../../../store/project.types";
import { usePhotoProject } from "../../../store/projects.store";
import { PhotoEditor } from "../components/PhotoEditor";

const TITLE = "Photo";

function PhotoEditorLoader({ project }: { project: PhotoProject }) {
  const { data: sample, error, refetch } = usePhotoSample(project);
  if (sample) return <PhotoEditor project={project} sample={sample} />;
  return (
    <Screen title={TITLE} layout="fill">
      {error ? (
        <ErrorState title="This photo couldn’t be opened" error={error} onRetry={refetch} />
      ) : (
        <LoadingState message="Opening your photo…" />
      )}
    </Screen>
  );
}

export function PhotoEditorScreen({ route }: ScreenProps<"PhotoEditor">) {
  const project = usePhotoProject(route.params.projectId);
  if (project) return <PhotoEditorLoader key={project.id} project={project} />;
  return (
    <Screen title={TITLE} layout="fill">
      <EmptyState
        icon="image-off-outline"
        title="This project was deleted"
        message="Go back to start a new one."
      />
    </Screen>
  );
}
