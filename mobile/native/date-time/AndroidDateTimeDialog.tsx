// Android has no combined dialog, so the date dialog leads to the time dialog.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { min } from "date-fns/min";
import { useEffect, useEffectEvent } from "react";
import type { DateTimeDialogProps } from "../../src/services/adapters/system.types";

export function AndroidDateTimeDialog({ value, maximumDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const openDialogs = useEffectEvent(() => {
    const openTimeDialog = (date: Date) =>
      DateTimePickerAndroid.open({
        mode: "time",
        value: date,
        // The time dialog has no upper bound of its own.
        onValueChange: (_event, dateTime) => onConfirm(min([dateTime, maximumDate])),
        onDismiss: onCancel,
      });
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      maximumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: onCancel,
    });
  });

  useEffect(() => openDialogs(), []);
  return null;
}
