// Fills the simulated phone with the sample runs and their media, dated relative to today.
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";
import { CAMERA_SAMPLE_FILE_NAME, SAMPLE_RUNS, type SampleMedia } from "../samples/catalogue";
import { fetchBlob } from "./blob-store";
import { addHealthRun } from "./health-runs";
import { addLibraryEntry } from "./library-entries";
import { updatePhoneState } from "./phone.store";

async function loadSampleMedia(
  { fileName, offsetS, textLines }: SampleMedia,
  runStartMs: number,
): Promise<void> {
  const blob = await fetchBlob(`/dev/samples/${fileName}`);
  const entryId = await addLibraryEntry(blob, { capturedAtMs: runStartMs + offsetS * 1000, textLines });
  if (fileName === CAMERA_SAMPLE_FILE_NAME) await updatePhoneState({ cameraEntryId: entryId });
}

export async function loadSamples(): Promise<void> {
  for (const { daysAgo, startTime, isInHealthStore, media, ...figures } of SAMPLE_RUNS) {
    const startMs = set(subDays(new Date(), daysAgo), {
      ...startTime,
      seconds: 0,
      milliseconds: 0,
    }).getTime();
    if (isInHealthStore) await addHealthRun({ startMs, ...figures });
    await Promise.all(media.map((item) => loadSampleMedia(item, startMs)));
  }
}
