// Simulates a seeded run and the clips filmed on it. It shares no code or threshold with the matcher.
import { lerp } from "../../../src/math";
import { createRandom } from "../../../src/random";
import type { SlottedRun, TimedClip } from "../../../src/runs/km-slots";

export interface FilmedClip extends TimedClip {
  /** The kilometre that the runner filmed it for; null for start-line and post-run clips. */
  expectedKm: number | null;
}

export interface FilmedRun {
  run: SlottedRun;
  clips: FilmedClip[];
}

const START_MS = Date.parse("2027-01-03T07:00:00Z");
const COMPLETED_KM_CHOICES = [1, 2, 3, 4, 5, 5, 5, 6, 7, 8, 10, 10, 10, 12, 15, 21, 42];

const PROBABILITIES = {
  runWithoutSplits: 0.25,
  endStampingPhone: 0.3,
  pausePerKm: 0.1,
  missingKm: 0.12,
  extraClipPerKm: 0.2,
  midKmClip: 0.15,
  longClip: 0.1,
  startLineClip: 0.4,
  postRunClip: 0.5,
};

export function simulateFilmedRun(seed: number): FilmedRun {
  const random = createRandom(seed);
  const drawBetween = (minimum: number, maximum: number) => lerp(minimum, maximum, random());
  const drawEvent = (name: keyof typeof PROBABILITIES) => random() < PROBABILITIES[name];

  const completedKm = COMPLETED_KM_CHOICES[Math.floor(random() * COMPLETED_KM_CHOICES.length)] ?? 1;
  const distanceKm = completedKm + 0.95 * random() ** 3;
  const kms = Array.from({ length: completedKm }, (_, index) => index + 1);

  // 3:30 to 8:00 per km, from 6% faster to 12% slower by the finish, and ±6% per km for terrain.
  const basePaceS = drawBetween(210, 480);
  const fade = drawBetween(-0.06, 0.12);
  const pacesS = [...kms, completedKm + 1].map(
    (km) => basePaceS * (1 + (fade * km) / completedKm) * drawBetween(0.94, 1.06),
  );
  const pauses = kms
    .filter(() => drawEvent("pausePerKm"))
    .map((km) => ({ atKm: km - random(), durationS: 15 + 285 * random() ** 3 }));

  const getActiveS = (atKm: number) =>
    pacesS.reduce((sum, paceS, index) => sum + paceS * Math.min(1, Math.max(0, atKm - index)), 0);
  const getClockS = (atKm: number) =>
    pauses.reduce((sum, pause) => sum + (pause.atKm < atKm ? pause.durationS : 0), getActiveS(atKm));
  const getTimestamp = (atKm: number) => new Date(START_MS + getClockS(atKm) * 1000).toISOString();

  const isEndStamped = drawEvent("endStampingPhone");
  const clips: FilmedClip[] = [];
  function addClip(startS: number, expectedKm: number | null): void {
    const durationMs = 1000 * (drawEvent("longClip") ? drawBetween(20, 60) : drawBetween(3, 20));
    const capturedAtMs = START_MS + startS * 1000 + (isEndStamped ? durationMs : 0);
    clips.push({ capturedAtMs, durationMs, expectedKm });
  }

  if (drawEvent("startLineClip")) addClip(drawBetween(-120, 20), null);
  for (const km of kms.filter(() => !drawEvent("missingKm"))) {
    do {
      const isMidKm = drawEvent("midKmClip");
      addClip(isMidKm ? getClockS(km - drawBetween(0.15, 0.65)) : getClockS(km) + drawBetween(-30, 40), km);
    } while (drawEvent("extraClipPerKm"));
  }
  while (drawEvent("postRunClip")) addClip(getClockS(distanceKm) + drawBetween(60, 1800), null);

  const splits = kms.map((km) => ({
    km,
    durationS: getActiveS(km) - getActiveS(km - 1),
    endAt: getTimestamp(km),
  }));
  const run = {
    startAt: getTimestamp(0),
    endAt: getTimestamp(distanceKm),
    distanceM: distanceKm * 1000,
    durationS: getActiveS(distanceKm),
    splits: drawEvent("runWithoutSplits") ? [] : splits,
  };
  return { run, clips };
}

/** A clip is correct in its own slot, or unused when it has no slot or another clip of its km fills it. */
export function countCorrectClips(clips: FilmedClip[], matches: Map<number, FilmedClip>): number {
  const kmsByClip = new Map([...matches].map(([km, clip]) => [clip, km]));
  return clips.filter((clip) => {
    if (kmsByClip.has(clip)) return kmsByClip.get(clip) === clip.expectedKm;
    return clip.expectedKm === null || matches.get(clip.expectedKm)?.expectedKm === clip.expectedKm;
  }).length;
}
