// The sheet that saves or shares the finished photo, or the overlay alone as a sticker.
import { fitInside, getAspectRatio } from "@kilosnap/core/photo/frame";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { ErrorText } from "../../../components/ErrorText";
import { SaveDeniedNotice } from "../../../components/SaveDeniedNotice";
import { Sheet } from "../../../components/Sheet";
import { usePhotoExport, type ExportOptions } from "../../../hooks/photo/usePhotoExport";
import { useLayoutSize } from "../../../hooks/useLayoutSize";
import { describeOptionalError } from "../../../services/errors";
import type { ExportKind } from "../../../services/photo/photo-export.service";
import type { PhotoProject } from "../../../store/project.types";
import { radii } from "../../../theme/tokens";
import { OverlayView } from "../../overlay/components/OverlayView";
import { Checkerboard } from "./Checkerboard";
import { ExportStage } from "./ExportStage";
import { OptionCard, OptionCardGroup } from "./OptionCard";
import { PhotoThumbnail } from "./PhotoThumbnail";

function PhotoPreview({ project }: { project: PhotoProject }) {
  const { size, handleLayout } = useLayoutSize();
  const { frame, photo } = project.edit;
  return (
    <View style={styles.preview} onLayout={handleLayout}>
      {size && (
        <View style={[styles.rounded, fitInside(getAspectRatio(frame, photo), size)]}>
          <PhotoThumbnail project={project} />
        </View>
      )}
    </View>
  );
}

export function ExportSheet({ project, onClose }: { project: PhotoProject; onClose: () => void }) {
  const [kind, setKind] = useState<ExportKind>("photo");
  const { pendingCapture, mutation } = usePhotoExport(project);

  function getButtonProps(destination: ExportOptions["destination"]) {
    return {
      disabled: mutation.isPending,
      isBusy: mutation.isPending && mutation.variables.destination === destination,
      onPress: () =>
        mutation.mutate({ kind, destination }, { onSuccess: (outcome) => outcome === "saved" && onClose() }),
    };
  }

  function closeUnlessExporting(): void {
    if (!mutation.isPending) onClose();
  }

  return (
    <>
      {/* The key remounts the stage after a failure, so that a retry loads the photo again. */}
      <ExportStage key={String(mutation.isError)} project={project} capture={pendingCapture} />
      <Sheet title="Export" onClose={closeUnlessExporting}>
        <OptionCardGroup label="What to export">
          <OptionCard
            title="Photo"
            caption="Full resolution"
            isChecked={kind === "photo"}
            onPress={() => setKind("photo")}
          >
            <PhotoPreview project={project} />
          </OptionCard>
          <OptionCard
            title="Sticker"
            caption="No background"
            isChecked={kind === "sticker"}
            onPress={() => setKind("sticker")}
          >
            <View style={[styles.preview, styles.rounded]}>
              <Checkerboard />
              <OverlayView run={project.runs[0]} options={project.edit.overlay} isThumbnail />
            </View>
          </OptionCard>
        </OptionCardGroup>
        {mutation.data === "denied" && <SaveDeniedNotice />}
        <ErrorText message={describeOptionalError(mutation.error)} />
        <Button label="Save to Photos" icon="tray-arrow-down" {...getButtonProps("photos")} />
        <Button label="Share" icon="export-variant" variant="secondary" {...getButtonProps("share")} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "stretch", height: 150, alignItems: "center", justifyContent: "center" },
  rounded: { borderRadius: radii.thumbnail, overflow: "hidden" },
});
