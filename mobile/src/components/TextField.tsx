// A labelled text input with its error beneath it.
import { TextInput, View, type TextInputProps } from "react-native";
import { fonts, radii, sizes, spacing } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" color="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        style={[styles.input, errorMessage !== undefined && styles.invalid, style]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger },
}));
