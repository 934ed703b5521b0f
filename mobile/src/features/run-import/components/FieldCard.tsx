// One card of the run form: a label, a large value, and the field's flag or error beneath them.
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { ErrorText } from "../../../components/ErrorText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { createThemedStyles } from "../../../theme/useTheme";

interface FieldCardProps {
  label: string;
  trailing?: ReactNode;
  flagMessage?: string;
  errorMessage?: string;
  /** Offered while there is a flag. */
  onConfirm?: () => void;
  children: ReactNode;
}

export function FieldCard({
  label,
  trailing,
  flagMessage,
  errorMessage,
  onConfirm,
  children,
}: FieldCardProps) {
  const styles = useStyles();
  const isFlagged = flagMessage !== undefined;
  return (
    <Card role="group" style={isFlagged ? styles.flagged : errorMessage !== undefined && styles.invalid}>
      <Row>
        <View style={styles.fill}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          {children}
        </View>
        {trailing}
      </Row>
      {isFlagged ? (
        <Row>
          <Icon name="alert-circle-outline" size={18} color="warning" />
          <AppText variant="caption" color="warning" style={styles.fill}>
            {flagMessage}
          </AppText>
          {onConfirm && (
            <Chip label="Confirm" icon="check" accessibilityLabel={`Confirm ${label}`} onPress={onConfirm} />
          )}
        </Row>
      ) : (
        <ErrorText message={errorMessage} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  flagged: { borderColor: colors.warning },
  invalid: { borderColor: colors.danger },
}));
