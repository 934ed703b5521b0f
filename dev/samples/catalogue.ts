// The sample runs of a new simulated phone, and the generated files that were "taken" on each.
import type { LandscapeName } from "@kilosnap/core/art/landscape";
import type { TextLine } from "@kilosnap/core/screenshot/text-line";

export const LANDSCAPE_NAMES: LandscapeName[] = ["sunrise", "day", "dusk", "snow", "night"];

export const CAMERA_SAMPLE_FILE_NAME = "throw.mp4";

export const SCREENSHOT_SIZE = { width: 900, height: 1200 };

export const SCREENSHOT_LINES: TextLine[] = [
  { text: "Morning Run", frame: { left: 90, top: 250, width: 340, height: 56 } },
  { text: "10.00 km", frame: { left: 90, top: 360, width: 720, height: 150 } },
  { text: "Time", frame: { left: 90, top: 620, width: 110, height: 44 } },
  { text: "52:30", frame: { left: 90, top: 680, width: 260, height: 90 } },
  { text: "Avg Pace", frame: { left: 460, top: 620, width: 210, height: 44 } },
  { text: "5:15 /km", frame: { left: 460, top: 680, width: 360, height: 90 } },
];

export interface SampleMedia {
  fileName: string;
  /** Capture time, counted from the run's start. */
  offsetS: number;
  textLines?: TextLine[];
}

interface SampleRun {
  daysAgo: number;
  startTime: { hours: number; minutes: number };
  distanceM: number;
  durationS: number;
  isInHealthStore: boolean;
  hasSamples?: boolean;
  media: SampleMedia[];
}

function listKmClips(kmNumbers: number[], paceS: number): SampleMedia[] {
  return kmNumbers.map((km) => ({
    fileName: `${LANDSCAPE_NAMES[km % LANDSCAPE_NAMES.length]}.mp4`,
    offsetS: km * paceS,
  }));
}

export const SAMPLE_RUNS: SampleRun[] = [
  {
    daysAgo: 1,
    startTime: { hours: 7, minutes: 0 },
    distanceM: 5020,
    durationS: 1601,
    isInHealthStore: true,
    media: [
      ...LANDSCAPE_NAMES.map((name, index) => ({ fileName: `${name}.jpg`, offsetS: 240 + index * 360 })),
      ...listKmClips([1, 2, 3, 4, 5], 319),
      { fileName: "run.mp4", offsetS: 2400 },
      { fileName: "jump.mp4", offsetS: 2520 },
      { fileName: "web-shooter.mp4", offsetS: 2640 },
      { fileName: "throw.mp4", offsetS: 2760 },
    ],
  },
  {
    daysAgo: 2,
    startTime: { hours: 9, minutes: 12 },
    distanceM: 6400,
    durationS: 2112,
    isInHealthStore: true,
    media: [{ fileName: "day.jpg", offsetS: 900 }, ...listKmClips([1, 2, 3, 5, 6], 330)],
  },
  {
    daysAgo: 3,
    startTime: { hours: 18, minutes: 30 },
    distanceM: 8000,
    durationS: 2520,
    isInHealthStore: true,
    hasSamples: false,
    media: [{ fileName: "night.jpg", offsetS: 1500 }, ...listKmClips([4], 315)],
  },
  {
    daysAgo: 5,
    startTime: { hours: 17, minutes: 0 },
    distanceM: 10_000,
    durationS: 3150,
    isInHealthStore: false,
    media: [
      { fileName: "dusk.jpg", offsetS: 2400 },
      { fileName: "screenshot.png", offsetS: 3210, textLines: SCREENSHOT_LINES },
    ],
  },
  {
    daysAgo: 12,
    startTime: { hours: 8, minutes: 30 },
    distanceM: 21_100,
    durationS: 7084,
    isInHealthStore: true,
    media: [{ fileName: "snow.jpg", offsetS: 3600 }],
  },
];
