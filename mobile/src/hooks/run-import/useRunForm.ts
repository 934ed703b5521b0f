// The state of the form in which a run's figures are checked or corrected.
import type { RunFigures } from "@kilosnap/core/runs/edit-run";
import { formatDistance, formatDuration } from "@kilosnap/core/runs/format";
import type { Unit } from "@kilosnap/core/runs/run";
import { parseDistanceInput, parseDurationInput, type ParsedInput } from "@kilosnap/core/runs/run-input";
import { useState } from "react";
import type { RunFieldName, RunFormValues } from "../../services/run-import/run-form.mapper";

const FIELD_NAMES: RunFieldName[] = ["distanceM", "durationS", "startAt"];

export interface RunField {
  text: string;
  flagMessage: string | undefined;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  confirmValue: () => void;
  revealError: () => void;
}

export type RunFormState = ReturnType<typeof useRunForm>;

/** An untouched field keeps its exact value, of which the text is a rounding. */
function resolveInput(
  typedText: string | undefined,
  initialValue: number | null,
  parseText: (text: string) => ParsedInput,
): ParsedInput {
  return typedText === undefined && initialValue ? { value: initialValue } : parseText(typedText ?? "");
}

export function useRunForm(initialValues: RunFormValues) {
  const [unit, setUnit] = useState(initialValues.unit);
  const [typedTexts, setTypedTexts] = useState<Partial<Record<RunFieldName, string>>>({});
  const [confirmedNames, setConfirmedNames] = useState<RunFieldName[]>([]);
  const [revealedNames, setRevealedNames] = useState<RunFieldName[]>([]);

  function createField(name: RunFieldName, initialText: string, errorMessage?: string): RunField {
    const isResolved = typedTexts[name] !== undefined || confirmedNames.includes(name);
    return {
      text: typedTexts[name] ?? initialText,
      flagMessage: isResolved ? undefined : initialValues.flagMessages?.[name],
      errorMessage: revealedNames.includes(name) ? errorMessage : undefined,
      changeText(text) {
        setTypedTexts((texts) => ({ ...texts, [name]: text }));
        // Unfinished text such as "52:" is not an error yet.
        setRevealedNames((names) => names.filter((other) => other !== name));
      },
      confirmValue: () => setConfirmedNames((names) => [...names, name]),
      revealError: () => setRevealedNames((names) => [...names, name]),
    };
  }

  const { distanceM, durationS, startAt } = initialValues;
  const distanceInput = resolveInput(typedTexts.distanceM, distanceM, (text) =>
    parseDistanceInput(text, unit),
  );
  const durationInput = resolveInput(typedTexts.durationS, durationS, parseDurationInput);
  const distance = createField(
    "distanceM",
    distanceM ? formatDistance(distanceM, unit) : "",
    distanceInput.message,
  );
  const duration = createField(
    "durationS",
    durationS ? formatDuration(durationS) : "",
    durationInput.message,
  );
  const start = createField("startAt", startAt);
  const figures: RunFigures | undefined =
    distanceInput.value === undefined || durationInput.value === undefined
      ? undefined
      : { distanceM: distanceInput.value, durationS: durationInput.value, startAt: start.text };

  /** A trusted distance is converted. A typed or flagged number stays, since its unit is being corrected. */
  function changeUnit(newUnit: Unit): void {
    if (initialValues.flagMessages?.distanceM !== undefined && distance.text !== "") {
      distance.changeText(distance.text);
    }
    setUnit(newUnit);
  }

  return {
    distance,
    duration,
    start,
    unit,
    changeUnit,
    /** Undefined while a field is blank or invalid. */
    figures,
    flaggedCount: [distance, duration, start].filter((field) => field.flagMessage !== undefined).length,
    isDirty: Object.keys(typedTexts).length > 0,
    revealErrors: () => setRevealedNames(FIELD_NAMES),
  };
}
