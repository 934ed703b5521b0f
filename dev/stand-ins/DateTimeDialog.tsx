// The system date and time picker, as a browser input.
import type { DateTimeDialogProps } from "@kilosnap/mobile/src/services/adapters/system.types";
import { format } from "date-fns/format";
import { SystemDialog } from "./SystemDialog";

export function formatDateTimeInput(date: Date | number): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

export function DateTimeDialog({ value, maximumDate, onConfirm, onCancel }: DateTimeDialogProps) {
  return (
    <SystemDialog title="System date picker" onCancel={onCancel}>
      <form action={(formData) => onConfirm(new Date(String(formData.get("value"))))}>
        <label>
          Date and time
          <input
            type="datetime-local"
            name="value"
            required
            defaultValue={formatDateTimeInput(value)}
            max={formatDateTimeInput(maximumDate)}
          />
        </label>
        <button>Done</button>
      </form>
    </SystemDialog>
  );
}
