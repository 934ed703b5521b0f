// Creates the draft of a Monthly Recap.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import type { Run } from "@kilosnap/core/runs/run";
import { selectSpread } from "@kilosnap/core/spread";
import type { MediaAsset } from "../adapters/library.types";
import { createClipFromAsset } from "../clips/clip.service";
import { changeReelDraft, createReelDraft, type DraftAdapters } from "./reel-draft.service";

export interface RecapMonth {
  /** YYYY-MM. */
  month: string;
  name: string;
  runs: Run[];
  scenes: { run: Run; video: MediaAsset }[];
}

/** The project holds every run of the month, so that its totals count those without video. Resolves to its id. */
export async function saveRecapDraft(
  adapters: DraftAdapters,
  { month, name, runs, scenes }: RecapMonth,
): Promise<string> {
  const draft = { ...createReelDraft("recap", runs[0]), title: `${name} recap`, month, runs };
  const clips = selectSpread(scenes, TEMPLATES.recap.maxClips).map(({ run, video }) => ({
    ...createClipFromAsset(video),
    runId: run.id,
  }));
  await changeReelDraft(adapters, draft, () => ({ clips }));
  return draft.id;
}
