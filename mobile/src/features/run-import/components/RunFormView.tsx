// The screen body that screenshot import and run correction share: the fields, Save and the discard guard.
import type { RunFigures } from "@kilosnap/core/runs/edit-run";
import type { RunTotals } from "@kilosnap/core/runs/run";
import { formatCount } from "@kilosnap/core/text";
import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { ChipGroup, UNIT_OPTIONS } from "../../../components/ChipGroup";
import { Screen } from "../../../components/Screen";
import { useReturnHome } from "../../../hooks/run-import/useReturnHome";
import type { RunFormState } from "../../../hooks/run-import/useRunForm";
import { DiscardGuard } from "./DiscardGuard";
import { FigureField } from "./FigureField";
import { PaceField } from "./PaceField";
import { StartField } from "./StartField";

interface RunFormViewProps {
  title: string;
  form: RunFormState;
  screenshotPace?: RunTotals | null;
  actions?: ReactNode;
  /** Disables Save until a field has been changed. */
  requiresChange?: boolean;
  isSaving: boolean;
  isComplete: boolean;
  onSave: (figures: RunFigures) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function RunFormView({ form, isComplete, onSave, ...props }: RunFormViewProps) {
  useReturnHome(isComplete);
  const saveButton = (
    <Button
      label={
        form.flaggedCount > 0 ? `Confirm ${formatCount(form.flaggedCount, "field")} to save` : "Save run"
      }
      disabled={form.flaggedCount > 0 || (props.requiresChange && !form.isDirty)}
      isBusy={props.isSaving}
      onPress={() => (form.figures ? onSave(form.figures) : form.revealErrors())}
    />
  );

  return (
    <Screen title={props.title} actions={props.actions} footer={saveButton}>
      {props.children}
      <FigureField
        label="Distance"
        field={form.distance}
        placeholder="0.00"
        keyboardType="decimal-pad"
        trailing={
          <ChipGroup label="Unit" options={UNIT_OPTIONS} value={form.unit} onChange={form.changeUnit} />
        }
      />
      {/* No numeric keypad has a colon; Android shows its full keyboard for this type. */}
      <FigureField
        label="Time"
        field={form.duration}
        placeholder="h:mm:ss"
        keyboardType="numbers-and-punctuation"
      />
      <PaceField totals={form.figures} unit={form.unit} screenshotPace={props.screenshotPace} />
      <StartField field={form.start} />
      <DiscardGuard isActive={form.isDirty && !isComplete} />
    </Screen>
  );
}
