// Asks before an action that cannot be undone.
import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorText } from "./ErrorText";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Safer alternatives, shown above the destructive button. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <AppText color="muted">{props.message}</AppText>
      <ErrorText message={props.errorMessage} />
      {props.children}
      <Button variant="danger" label={props.confirmLabel} isBusy={props.isBusy} onPress={props.onConfirm} />
      <Button variant="secondary" label={props.cancelLabel ?? "Cancel"} onPress={props.onClose} />
    </Sheet>
  );
}
