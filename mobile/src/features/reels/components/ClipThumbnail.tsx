// A still frame of a clip.
import { View, type StyleProp, type ViewStyle } from "react-native";
import { CoverImage } from "../../../components/CoverImage";
import { Icon } from "../../../components/Icon";
import { useClipFrame, useLibraryPreview } from "../../../hooks/reels/useClipMedia";
import type { Clip } from "../../../store/reel-edit.types";
import { createThemedStyles } from "../../../theme/useTheme";

interface ClipThumbnailProps {
  projectId: string;
  clip: Clip;
  /** Default: the frame that stands for the clip. */
  timeMs?: number;
  style: StyleProp<ViewStyle>;
}

export function ClipThumbnail({ projectId, clip, timeMs, style }: ClipThumbnailProps) {
  const styles = useStyles();
  const { data: frame, isError } = useClipFrame(projectId, clip, timeMs);
  const previewUri = useLibraryPreview(clip);
  const uri = frame?.uri ?? previewUri;
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      {uri !== undefined && <CoverImage uri={uri} transition={120} />}
      {uri === undefined && isError && <Icon name="image-broken-variant" size={18} color="muted" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
    backgroundColor: colors.border,
  },
}));
