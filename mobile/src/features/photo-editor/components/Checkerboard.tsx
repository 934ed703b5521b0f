// The chequered pattern that stands for a transparent background. It covers its parent.
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { fixedColors } from "../../../theme/tokens";

/** Odd, so that filling every second cell in reading order staggers the rows. */
const CELLS_PER_SIDE = 15;

const PATTERN_PATH = Array.from({ length: Math.ceil(CELLS_PER_SIDE ** 2 / 2) }, (_, index) => {
  const cellIndex = index * 2;
  return `M${cellIndex % CELLS_PER_SIDE} ${Math.floor(cellIndex / CELLS_PER_SIDE)}h1v1h-1z`;
}).join("");

export function Checkerboard() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.board]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CELLS_PER_SIDE} ${CELLS_PER_SIDE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={PATTERN_PATH} fill={fixedColors.white} fillOpacity={0.16} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { backgroundColor: fixedColors.checkerboard },
});
