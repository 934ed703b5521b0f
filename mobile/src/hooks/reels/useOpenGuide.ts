// Opens the filming guide of a draft's template. A recording made there replaces the draft's clip.
import { useAppNavigation } from "../../navigation/routes";
import type { ReelProject } from "../../store/project.types";

export function useOpenGuide({ id, edit, runs }: ReelProject): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate("FilmingGuide", { templateId: edit.templateId, runId: runs[0]?.id, projectId: id });
}
