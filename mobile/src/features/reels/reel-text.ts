// Wording that the reel screens share.
import type { TemplateId } from "@kilosnap/core/reels/templates";
import { formatDistanceWithUnit, formatTimestamp } from "@kilosnap/core/runs/format";
import type { Run, Unit } from "@kilosnap/core/runs/run";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import type { Clip } from "../../store/reel-edit.types";

export const TEMPLATE_SUMMARIES: Record<TemplateId, string> = {
  kmsplits: "One scene for every kilometre, and your stats at the finish.",
  aura: "Throw a shoe and it flies back to your hand, glowing.",
  cutedit: "We find the liveliest, sharpest moments and join them in time order.",
  spider: "Your jump freezes at the top and webs shoot from your fingertips.",
  freeze: "The clip freezes on your widest stride, with you cut out and outlined.",
  webshooter: "Film it backwards. We reverse it, and a web pulls you forward.",
  autoedit: "Your best photos and the best of each km’s clip, in time order.",
  free: "Your own clips, order and cuts.",
  recap: "One scene from each run, while the month’s distance and time count up.",
};

/** "5.02 km · 1 Jan". */
export function describeRun(run: Run, unit: Unit): string {
  return `${formatDistanceWithUnit(run.distanceM, unit)} · ${formatTimestamp(run.startAt, "d MMM")}`;
}

/** "Filmed 09:17", with the date when it is not the day of `run`. */
export function describeCapture({ mediaType, capturedAtMs }: Clip, run: Run | undefined): string {
  if (capturedAtMs === null) return "From your library";
  const isRunDay = run !== undefined && isSameDay(capturedAtMs, run.startAt);
  return `${mediaType === "photo" ? "Taken" : "Filmed"} ${format(capturedAtMs, isRunDay ? "HH:mm" : "d MMM, HH:mm")}`;
}
