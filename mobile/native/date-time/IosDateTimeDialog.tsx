// iOS has no date dialog, so its inline picker is shown in a sheet.
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../src/components/Button";
import { Sheet } from "../../src/components/Sheet";
import type { DateTimeDialogProps } from "../../src/services/adapters/system.types";
import { useTheme } from "../../src/theme/useTheme";

export function IosDateTimeDialog({ value, maximumDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const { scheme } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title="Date and time" onClose={onCancel}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant={scheme}
        value={selectedValue}
        maximumDate={maximumDate}
        onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
