// The Kilosnap logotype.
import { fixedColors, fonts } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Row";

export function Wordmark() {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <Row accessible role="heading" aria-label="Kilosnap" style={styles.wordmark}>
      <AppText allowFontScaling={false} style={styles.letters}>
        KILO
      </AppText>
      <AppText
        allowFontScaling={false}
        style={[styles.letters, styles.volt, scheme === "light" && styles.plate]}
      >
        SNAP
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wordmark: { gap: 0 },
  letters: { fontFamily: fonts.figureItalic, fontSize: 30, lineHeight: 34, paddingRight: 1 },
  volt: { color: fixedColors.volt, paddingRight: 6 },
  // Volt has no contrast on white.
  plate: {
    marginLeft: 3,
    paddingLeft: 5,
    borderRadius: 7,
    overflow: "hidden",
    backgroundColor: colors.accent,
  },
}));
