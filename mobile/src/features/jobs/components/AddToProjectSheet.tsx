// Names the project that keeps a finished reel, then shows it in My projects.
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { TextField } from "../../../components/TextField";
import { useAppNavigation } from "../../../navigation/routes";
import { saveProject } from "../../../services/project.service";
import { showSuccess } from "../../../services/toast.service";
import { MAX_TITLE_LENGTH, type ReelProject } from "../../../store/project.types";

export function AddToProjectSheet({ project, onClose }: { project: ReelProject; onClose: () => void }) {
  const navigation = useAppNavigation();
  const [title, setTitle] = useState(project.title);
  const save = useMutation({
    mutationFn: () => saveProject({ ...project, title: title.trim() || project.title }),
    onSuccess() {
      onClose();
      showSuccess("Added to My projects");
      navigation.popTo("Tabs", { screen: "Projects" });
    },
  });

  return (
    <Sheet title="Add to project" onClose={onClose}>
      <AppText color="muted">The reel is kept with its clips, so you can watch or change it later.</AppText>
      <TextField label="Name" value={title} maxLength={MAX_TITLE_LENGTH} onChangeText={setTitle} />
      <Button label="Save" isBusy={save.isPending} onPress={save.mutate} />
    </Sheet>
  );
}
