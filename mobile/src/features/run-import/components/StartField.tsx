// The run's start, changed in the system's date and time dialog.
import { formatTimestamp } from "@kilosnap/core/runs/format";
import { formatISO } from "date-fns/formatISO";
import { isThisYear } from "date-fns/isThisYear";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { RunField } from "../../../hooks/run-import/useRunForm";
import { useAdapters } from "../../../hooks/useAdapters";
import { sizes, spacing } from "../../../theme/tokens";
import { FieldCard } from "./FieldCard";

export function StartField({ field }: { field: RunField }) {
  const { DateTimeDialog } = useAdapters();
  const [openedAt, setOpenedAt] = useState<Date>();
  const startText = formatTimestamp(
    field.text,
    isThisYear(field.text) ? "EEE d MMM, HH:mm" : "d MMM yyyy, HH:mm",
  );

  function openDialog(): void {
    Keyboard.dismiss();
    setOpenedAt(new Date());
  }

  function changeStart(date: Date): void {
    field.changeText(formatISO(date));
    setOpenedAt(undefined);
  }

  return (
    <FieldCard label="Started" flagMessage={field.flagMessage} onConfirm={field.confirmValue}>
      <Touchable aria-label={`Change the start, ${startText}`} onPress={openDialog} style={styles.button}>
        <AppText variant="figure" maxFontSizeMultiplier={1.5}>
          {startText}
        </AppText>
        <Icon name="calendar-blank-outline" size={24} color="muted" />
      </Touchable>
      {openedAt && (
        <DateTimeDialog
          value={new Date(field.text)}
          maximumDate={openedAt}
          onConfirm={changeStart}
          onCancel={() => setOpenedAt(undefined)}
        />
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: spacing.sm,
  },
});
