// The platform's switch in the app's colours.
import { Switch } from "react-native";
import { fixedColors } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.muted, true: colors.success }}
      thumbColor={fixedColors.white}
    />
  );
}
