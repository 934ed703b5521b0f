// A form card whose large figure is typed in place.
import { useRef, type ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { MAX_INPUT_LENGTH } from "@kilosnap/core/runs/run-input";
import { IconButton } from "../../../components/IconButton";
import type { RunField } from "../../../hooks/run-import/useRunForm";
import { sizes, typography } from "../../../theme/tokens";
import { createThemedStyles, useTheme } from "../../../theme/useTheme";
import { FieldCard } from "./FieldCard";

interface FigureFieldProps extends Pick<TextInputProps, "keyboardType" | "placeholder"> {
  label: string;
  field: RunField;
  /** Default: a pencil that focuses the input. */
  trailing?: ReactNode;
}

export function FigureField({ label, field, trailing, ...inputProps }: FigureFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const focusInput = () => inputRef.current?.focus();

  return (
    <FieldCard
      label={label}
      trailing={
        trailing ?? (
          <IconButton icon="pencil-outline" color="muted" label={`Edit ${label}`} onPress={focusInput} />
        )
      }
      flagMessage={field.flagMessage}
      errorMessage={field.errorMessage}
      onConfirm={field.text === "" ? undefined : field.confirmValue}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={field.text}
        onChangeText={field.changeText}
        onBlur={field.revealError}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_INPUT_LENGTH}
        placeholderTextColor={colors.muted}
        style={styles.input}
        {...inputProps}
      />
    </FieldCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
  },
}));
