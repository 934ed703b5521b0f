// The chip that shows the current frame, and the sheet that changes it.
import { fitInside, frameSchema, getAspectRatio, type Frame } from "@kilosnap/core/photo/frame";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Chip } from "../../../components/Chip";
import { Sheet } from "../../../components/Sheet";
import type { PhotoEdit } from "../../../store/photo-edit.types";
import { createThemedStyles } from "../../../theme/useTheme";
import { OptionCard, OptionCardGroup } from "./OptionCard";

const FRAME_LABELS: Record<Frame, { title: string; caption: string }> = {
  original: { title: "Original", caption: "As shot" },
  "9:16": { title: "9:16", caption: "Story" },
  "4:5": { title: "4:5", caption: "Post" },
  "1:1": { title: "1:1", caption: "Square" },
};
/** Below this window width the header has no room for the chip's icon. */
const MIN_WIDTH_FOR_ICON = 360;
const ICON_SIZE = { width: 40, height: 48 };

export function FramePicker({ edit, onChange }: { edit: PhotoEdit; onChange: (frame: Frame) => void }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_ICON;
  const { title } = FRAME_LABELS[edit.frame];

  function selectFrame(frame: Frame): void {
    onChange(frame);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon={isNarrow ? undefined : "crop"}
        label={title}
        accessibilityLabel={`Frame: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Frame" onClose={() => setIsOpen(false)}>
          <OptionCardGroup label="Frame">
            {frameSchema.options.map((frame) => (
              <OptionCard
                key={frame}
                {...FRAME_LABELS[frame]}
                isChecked={frame === edit.frame}
                onPress={() => selectFrame(frame)}
              >
                <View style={styles.icon}>
                  <View style={[styles.shape, fitInside(getAspectRatio(frame, edit.photo), ICON_SIZE)]} />
                </View>
              </OptionCard>
            ))}
          </OptionCardGroup>
          <AppText variant="caption" color="muted" align="center">
            Drag the photo to move it inside the frame.
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { ...ICON_SIZE, alignItems: "center", justifyContent: "center" },
  shape: { borderWidth: 2, borderRadius: 6, borderColor: colors.text },
}));
