// One photo or video of a media grid.
import { formatDuration } from "@kilosnap/core/runs/format";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { MediaAsset } from "../services/adapters/library.types";
import { fixedColors, radii, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { CoverImage } from "./CoverImage";
import { Touchable } from "./Touchable";

export const TILE_MARGIN = 2;

interface MediaTileProps {
  asset: MediaAsset;
  onPress: () => void;
  /** When set, the tile is a checkbox. */
  isSelected?: boolean;
  disabled?: boolean;
  /** Appended to the accessible name. */
  note?: string;
  /** Drawn over the top-left corner. */
  children?: ReactNode;
}

function describeAsset({ mediaType, capturedAtMs }: MediaAsset): string {
  const noun = mediaType === "photo" ? "Photo" : "Video";
  return capturedAtMs === null ? noun : `${noun} from ${format(capturedAtMs, "d MMM, HH:mm")}`;
}

export function MediaTile({ asset, onPress, isSelected, disabled, note, children }: MediaTileProps) {
  const styles = useStyles();
  const duration = asset.mediaType === "video" ? formatDuration(asset.durationMs / 1000) : undefined;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={[describeAsset(asset), note, duration].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <CoverImage uri={asset.previewUri} />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      {children}
      {duration !== undefined && (
        <AppText variant="label" style={styles.duration}>
          {duration}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 4 / 5,
    margin: TILE_MARGIN,
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    overflow: "hidden",
    backgroundColor: colors.border,
  },
  selection: { borderWidth: 3, borderRadius: radii.thumbnail, borderColor: fixedColors.volt },
  duration: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: "hidden",
    color: fixedColors.white,
    backgroundColor: fixedColors.ink,
  },
}));
