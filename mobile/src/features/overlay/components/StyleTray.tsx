// The row of style thumbnails, each drawn with the run's own numbers.
import { listAvailableStyles, OVERLAY_STYLES, resolveStyle } from "@kilosnap/core/overlay/build-scene";
import type { OverlayOptions, OverlayStyle } from "@kilosnap/core/overlay/options";
import type { RunStats } from "@kilosnap/core/runs/run";
import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { fixedColors, radii, spacing } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { OverlayView } from "./OverlayView";

const TILE = { width: 76, height: 64 };
/** How many tiles stay in view before the selected one. */
const LEADING_TILE_COUNT = 2;

interface StyleTrayProps {
  run: RunStats;
  options: OverlayOptions;
  inset: number;
  onSelect: (style: OverlayStyle) => void;
}

function scrollToTile(scrollView: ScrollView | null, tileIndex: number): void {
  scrollView?.scrollTo({ x: Math.max(0, tileIndex - LEADING_TILE_COUNT) * (TILE.width + spacing.xs) });
}

export function StyleTray({ run, options, inset, onSelect }: StyleTrayProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const availableStyles = listAvailableStyles(run);
  const selectedIndex = availableStyles.indexOf(resolveStyle(run, options.style));

  useEffect(() => scrollToTile(scrollRef.current, selectedIndex), [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollToTile(scrollRef.current, selectedIndex)}
    >
      <View role="radiogroup" aria-label="Style" style={[styles.tray, { paddingHorizontal: inset }]}>
        {availableStyles.map((style, index) => (
          <Touchable
            key={style}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(style)}
            style={styles.option}
          >
            <View style={[styles.ring, index === selectedIndex && styles.selectedRing]}>
              <View style={styles.tile}>
                <OverlayView run={run} options={{ ...options, style, ink: "light" }} isThumbnail />
              </View>
            </View>
            <AppText
              variant="label"
              color={index === selectedIndex ? "text" : "muted"}
              maxFontSizeMultiplier={1.3}
            >
              {OVERLAY_STYLES[style].name}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: { flexDirection: "row", gap: spacing.xs, paddingBottom: spacing.xs },
  option: { alignItems: "center", gap: 2 },
  ring: {
    ...TILE,
    padding: 1.5,
    borderWidth: 2,
    borderRadius: radii.thumbnail + 3.5,
    borderColor: "transparent",
  },
  selectedRing: { borderColor: colors.accent },
  tile: { flex: 1, padding: 1, borderRadius: radii.thumbnail, backgroundColor: fixedColors.overlayBackdrop },
}));
