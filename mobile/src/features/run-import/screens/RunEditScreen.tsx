// Corrects a run's figures or deletes the run.
import type { Run } from "@kilosnap/core/runs/run";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { useRunForm } from "../../../hooks/run-import/useRunForm";
import { useCorrectRun, useDeleteRun } from "../../../hooks/run-import/useRunMutations";
import type { ScreenProps } from "../../../navigation/routes";
import { useRun } from "../../../store/runs.store";
import { useSetting } from "../../../store/settings.store";
import { RunFormView } from "../components/RunFormView";

const NOTICES: Record<Run["source"], string> = {
  health: "Changes show in this run’s projects. The record in Health stays as it is.",
  screenshot: "Changes show in this run’s projects.",
};

function RunEditForm({ run }: { run: Run }) {
  const form = useRunForm({ ...run, unit: useSetting("unit") });
  const correctRun = useCorrectRun(run);
  const deleteRun = useDeleteRun(run);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    deleteRun.mutate();
  }

  return (
    <RunFormView
      title="Edit run"
      form={form}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Delete run"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      requiresChange
      isSaving={correctRun.isPending}
      isComplete={correctRun.isSuccess || deleteRun.isSuccess}
      onSave={correctRun.mutate}
    >
      <Notice icon="information-outline" message={NOTICES[run.source]} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this run?"
          message="Photos and reels that you made from it stay in My projects."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </RunFormView>
  );
}

export function RunEditScreen({ route, navigation }: ScreenProps<"RunEdit">) {
  const storedRun = useRun(route.params.runId);
  // Keeps the form mounted between the run's deletion and the return to Home.
  const [openedRun] = useState(storedRun);
  const run = storedRun ?? openedRun;
  if (run) return <RunEditForm run={run} />;

  return (
    <Screen title="Edit run" layout="fill">
      <EmptyState
        icon="run"
        title="This run was deleted"
        message="Its photos and reels are still in My projects."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
