// A button for an action that needs the backend. Without a connection it is disabled and reads "Offline".
import { useIsOnline } from "../hooks/useSystemState";
import { Button, type ButtonProps } from "./Button";

export function OnlineButton(props: ButtonProps) {
  const isOnline = useIsOnline();
  return isOnline ? <Button {...props} /> : <Button {...props} label="Offline" icon="wifi-off" disabled />;
}
