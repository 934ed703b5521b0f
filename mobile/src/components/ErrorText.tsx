// An inline error that screen readers announce. Renders nothing without a message.
import { AppText } from "./AppText";

export function ErrorText({ message }: { message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
