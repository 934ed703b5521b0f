// Asks before the screen is left with typed changes.
import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmSheet } from "../../../components/ConfirmSheet";

export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
