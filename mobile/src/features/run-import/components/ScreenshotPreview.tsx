// The screenshot with a box around each figure that was read. A tap switches between a close-up and all of it.
import { fitPreview } from "@kilosnap/core/screenshot/preview";
import type { TextFrame } from "@kilosnap/core/screenshot/text-line";
import { useState } from "react";
import { View } from "react-native";
import { CoverImage } from "../../../components/CoverImage";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { MediaFile } from "../../../services/adapters/library.types";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";

const HEIGHTS = { closeUp: 190, expanded: 460 };
const MARK_PADDING = 5;

export function ScreenshotPreview({ file, frames }: { file: MediaFile; frames: readonly TextFrame[] }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const height = isExpanded ? HEIGHTS.expanded : HEIGHTS.closeUp;
  const { scale, x, y } = fitPreview(file, isExpanded ? [] : frames, { width, height });

  const placeFrame = (frame: TextFrame, padding: number) => ({
    left: x + frame.left * scale - padding,
    top: y + frame.top * scale - padding,
    width: frame.width * scale + 2 * padding,
    height: frame.height * scale + 2 * padding,
  });

  return (
    <Touchable
      aria-label="Your screenshot"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.viewport, { height }]}
    >
      <CoverImage
        uri={file.uri}
        style={[styles.image, placeFrame({ left: 0, top: 0, width: file.width, height: file.height }, 0)]}
      />
      {frames.map((frame, index) => (
        <View key={index} testID="screenshot-mark" style={[styles.mark, placeFrame(frame, MARK_PADDING)]} />
      ))}
      <View style={styles.zoomIcon}>
        <Icon
          name={isExpanded ? "arrow-collapse" : "arrow-expand"}
          size={16}
          fixedColor={fixedColors.white}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.border },
  image: { position: "absolute" },
  mark: { position: "absolute", borderWidth: 2, borderRadius: spacing.sm, borderColor: fixedColors.textMark },
  zoomIcon: {
    position: "absolute",
    right: spacing.sm,
    top: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
}));
