// The sheets that rename and delete a project.
import { useState } from "react";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Sheet } from "../../../components/Sheet";
import { TextField } from "../../../components/TextField";
import { useDeleteProject, useRenameProject } from "../../../hooks/projects/useProjectMutations";
import { describeOptionalError } from "../../../services/errors";
import { useHasBackup } from "../../../store/backup.store";
import { MAX_TITLE_LENGTH, type Project } from "../../../store/project.types";

interface ProjectSheetProps {
  project: Project;
  onClose: () => void;
}

interface RenameSheetProps extends ProjectSheetProps {
  heading?: string;
  /** Default: `onClose`. */
  onSaved?: () => void;
}

export function RenameSheet({ project, heading = "Rename project", onClose, onSaved }: RenameSheetProps) {
  const [title, setTitle] = useState(project.title);
  const rename = useRenameProject(project.id);
  const submitTitle = () => rename.mutate(title, { onSuccess: onSaved ?? onClose });

  return (
    <Sheet title={heading} onClose={onClose}>
      <TextField
        label="Name"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
        errorMessage={describeOptionalError(rename.error)}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label="Save" isBusy={rename.isPending} onPress={submitTitle} />
    </Sheet>
  );
}

export function DeleteSheet({ project, onClose }: ProjectSheetProps) {
  const deletion = useDeleteProject(project.id);
  const scope = useHasBackup(project.id)
    ? "It leaves this phone, and its backup goes too."
    : "It leaves this phone for good.";
  return (
    <ConfirmSheet
      title={`Delete “${project.title}”?`}
      message={`${scope} Anything you saved to Photos stays.`}
      confirmLabel="Delete project"
      isBusy={deletion.isPending}
      errorMessage={describeOptionalError(deletion.error)}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
