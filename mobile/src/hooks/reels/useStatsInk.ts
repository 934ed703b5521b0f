// Predicts the ink that the server will choose for stats drawn straight on a clip.
import type { Rectangle, Size } from "@kilosnap/core/math";
import { chooseInk } from "@kilosnap/core/overlay/ink";
import type { OverlayInk } from "@kilosnap/core/overlay/options";
import { fitInside } from "@kilosnap/core/photo/frame";
import { measureRegion } from "@kilosnap/core/photo/sample";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { skipToken, useQuery } from "@tanstack/react-query";
import { queryKeys } from "../../query/queryKeys";
import { readPhotoSample } from "../../services/photo/photo-sample.service";
import type { Clip } from "../../store/reel-edit.types";
import { useAdapters } from "../useAdapters";
import { useClipFrame } from "./useClipMedia";

/** Maps fractions of the reel to fractions of a source frame that is cropped around its centre. */
function mapToSource(area: Rectangle, source: Size): Rectangle {
  const crop = fitInside(REEL_FORMAT.width / REEL_FORMAT.height, source);
  const scaleX = crop.width / source.width;
  const scaleY = crop.height / source.height;
  return {
    x: 0.5 + (area.x - 0.5) * scaleX,
    y: 0.5 + (area.y - 0.5) * scaleY,
    width: area.width * scaleX,
    height: area.height * scaleY,
  };
}

/** `area` is in fractions of the reel. */
export function useStatsInk(projectId: string, clip: Clip, area: Rectangle): OverlayInk | undefined {
  const { files } = useAdapters();
  const frameUri = useClipFrame(projectId, clip).data?.uri;
  const { data: sample } = useQuery({
    queryKey: queryKeys.photoSample(frameUri ?? ""),
    queryFn: frameUri === undefined ? skipToken : () => readPhotoSample(files, frameUri),
    staleTime: Infinity,
  });
  return sample && chooseInk(measureRegion(sample.luma, mapToSource(area, sample.luma)).mean);
}
