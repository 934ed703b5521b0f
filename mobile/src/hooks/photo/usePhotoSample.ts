// The tiny copy of a project's photo from which the editor chooses placement and ink.
import { useQuery } from "@tanstack/react-query";
import { queryKeys } from "../../query/queryKeys";
import { readPhotoSample } from "../../services/photo/photo-sample.service";
import { getThumbnailPath } from "../../services/photo/photo-draft.service";
import type { PhotoProject } from "../../store/project.types";
import { useAdapters } from "../useAdapters";

export function usePhotoSample(project: PhotoProject) {
  const { files } = useAdapters();
  const path = getThumbnailPath(project);
  return useQuery({
    queryKey: queryKeys.photoSample(path),
    queryFn: () => readPhotoSample(files, files.getUri(path)),
    staleTime: Infinity,
  });
}
