// The run form's initial values, from a screenshot or from nothing, with its flags in the runner's words.
import type { Unit } from "@kilosnap/core/runs/run";
import type { FigureFlag } from "@kilosnap/core/screenshot/flags";
import type { ScreenshotReading } from "@kilosnap/core/screenshot/parse-screenshot";
import type { StartFlag } from "@kilosnap/core/screenshot/start-time";
import { formatISO } from "date-fns/formatISO";
import { startOfHour } from "date-fns/startOfHour";
import { subHours } from "date-fns/subHours";

export type RunFieldName = "distanceM" | "durationS" | "startAt";

export interface RunFormValues {
  distanceM: number | null;
  durationS: number | null;
  startAt: string;
  unit: Unit;
  /** Why a field must be confirmed or changed before the run is saved. */
  flagMessages?: Partial<Record<RunFieldName, string>>;
}

const FLAG_MESSAGES: Record<FigureFlag | StartFlag, string> = {
  unreadable: "Couldn’t read this. Type it in.",
  unconfirmed: "Check this against the screenshot.",
  "unit-unknown": "Is this in kilometres or miles?",
  "several-runs": "The screenshot may show more than one run.",
  "not-a-run": "This may not be a run.",
  estimated: "Not in the screenshot. It finds your photos.",
  uncertain: "Check the date and time. They find your photos.",
};

function describeFlag(flag: FigureFlag | StartFlag | null): string | undefined {
  return flag === null ? undefined : FLAG_MESSAGES[flag];
}

export function mapScreenshotReading({
  distanceM,
  durationS,
  startAt,
  unit,
}: ScreenshotReading): RunFormValues {
  return {
    distanceM: distanceM.value,
    durationS: durationS.value,
    startAt: startAt.value,
    unit,
    flagMessages: {
      distanceM: describeFlag(distanceM.flag),
      durationS: describeFlag(durationS.flag),
      startAt: describeFlag(startAt.flag),
    },
  };
}

export function createBlankValues(unit: Unit): RunFormValues {
  return {
    distanceM: null,
    durationS: null,
    startAt: formatISO(startOfHour(subHours(new Date(), 1))),
    unit,
    flagMessages: { startAt: FLAG_MESSAGES.uncertain },
  };
}
