// The photo editor: header, canvas, overlay controls and the Save and Export buttons.
import type { PhotoSample } from "@kilosnap/core/photo/sample";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { usePhotoEditor } from "../../../hooks/photo/usePhotoEditor";
import { useAppNavigation } from "../../../navigation/routes";
import type { PhotoProject } from "../../../store/project.types";
import { spacing } from "../../../theme/tokens";
import { OverlayControls } from "../../overlay/components/OverlayControls";
import { EditorCanvas } from "./EditorCanvas";
import { ExportSheet } from "./ExportSheet";
import { FramePicker } from "./FramePicker";
import { SaveStatus } from "./SaveStatus";

export function PhotoEditor({ project, sample }: { project: PhotoProject; sample: PhotoSample }) {
  const navigation = useAppNavigation();
  const editor = usePhotoEditor(project, sample);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const openProjects = () => navigation.popTo("Tabs", { screen: "Projects" });

  return (
    <View style={styles.container}>
      {/* First, so that the screen covers the full-size picture that an export mounts. */}
      {isExportOpen && <ExportSheet project={project} onClose={() => setIsExportOpen(false)} />}
      <Screen
        layout="fill"
        title={<SaveStatus state={editor.saveState} onRetry={editor.ensureSaved} />}
        actions={
          <View style={styles.actions}>
            <IconButton icon="undo" label="Undo" disabled={!editor.canUndo} onPress={editor.undoChange} />
            <IconButton icon="redo" label="Redo" disabled={!editor.canRedo} onPress={editor.redoChange} />
            <FramePicker edit={project.edit} onChange={(frame) => editor.applyChanges({ frame })} />
          </View>
        }
        footer={
          <Row>
            <View style={styles.saveButton}>
              <Button label="Save" variant="secondary" onPress={() => editor.ensureSaved(openProjects)} />
            </View>
            <Button label="Export" icon="export-variant" grow onPress={() => setIsExportOpen(true)} />
          </Row>
        }
      >
        <EditorCanvas project={project} onChange={editor.applyChanges} />
        <OverlayControls
          run={project.runs[0]}
          options={project.edit.overlay}
          inset={spacing.lg}
          onChange={(overlay) => editor.applyChanges({ overlay })}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  actions: { flexDirection: "row", alignItems: "center" },
  saveButton: { minWidth: "35%" },
});
