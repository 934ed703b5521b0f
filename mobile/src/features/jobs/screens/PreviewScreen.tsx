// Plays a finished reel, with Save to Photos, Share and Add to project.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { useEffect, useState } from "react";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { SaveDeniedNotice } from "../../../components/SaveDeniedNotice";
import { Screen } from "../../../components/Screen";
import { useReelExport } from "../../../hooks/jobs/useReelExport";
import { useAdapters } from "../../../hooks/useAdapters";
import { useIsForeground } from "../../../hooks/useSystemState";
import { useAppNavigation, type ScreenProps } from "../../../navigation/routes";
import { cancelJobNotification } from "../../../services/jobs/job-notification.service";
import { getProjectFilePath } from "../../../services/project.service";
import { showSuccess } from "../../../services/toast.service";
import type { ReelProject } from "../../../store/project.types";
import { useReelProject } from "../../../store/projects.store";
import { RenameSheet } from "../../projects/components/ProjectSheets";
import { MissingReelView } from "../components/MissingReelView";
import { ReelPlayer } from "../components/ReelPlayer";

function ReelPreview({ project, fileName }: { project: ReelProject; fileName: string }) {
  const { files, notifier } = useAdapters();
  const navigation = useAppNavigation();
  const isForeground = useIsForeground();
  const uri = files.getUri(getProjectFilePath(project.id, fileName));
  const { save, share, isSaveDenied } = useReelExport(uri);
  const [isMuted, setIsMuted] = useState(false);
  const [isNaming, setIsNaming] = useState(false);

  useEffect(() => {
    if (isForeground) void cancelJobNotification(notifier, project.id);
  }, [notifier, project.id, isForeground]);

  function openProjects(): void {
    setIsNaming(false);
    showSuccess("Added to My projects");
    navigation.popTo("Tabs", { screen: "Projects" });
  }

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit reel"
        onPress={() => navigation.replace("ReelEditor", { projectId: project.id })}
      />
      <IconButton
        icon={isMuted ? "volume-off" : "volume-high"}
        label={isMuted ? "Turn sound on" : "Turn sound off"}
        onPress={() => setIsMuted(!isMuted)}
      />
    </>
  );
  const footer = (
    <>
      {isSaveDenied && <SaveDeniedNotice />}
      <Button
        variant="secondary"
        label="Add to project"
        icon="folder-plus-outline"
        onPress={() => setIsNaming(true)}
      />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label="Save to Photos"
          icon="tray-arrow-down"
          isBusy={save.isPending}
          onPress={save.mutate}
        />
        <Button grow label="Share" icon="export-variant" isBusy={share.isPending} onPress={share.mutate} />
      </Row>
    </>
  );

  return (
    <Screen title={TEMPLATES[project.edit.templateId].name} layout="fill" actions={actions} footer={footer}>
      <ReelPlayer key={uri} uri={uri} isMuted={isMuted} />
      {isNaming && (
        <RenameSheet
          heading="Add to project"
          project={project}
          onSaved={openProjects}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

export function PreviewScreen({ route }: ScreenProps<"Preview">) {
  const project = useReelProject(route.params.projectId);
  if (project?.outputFileName === undefined) return <MissingReelView />;
  return <ReelPreview project={project} fileName={project.outputFileName} />;
}
