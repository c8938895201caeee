import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldMessages {
  /** A validation failure, in red. It takes precedence over `warning`. */
  error?: string;
  /** A request for attention, in orange, such as a value that a draft lacks. */
  warning?: string;
}

interface FieldProps extends FieldMessages {
  label: string;
  children: ReactNode;
}

/** A visible label above a control and its message below. The control carries the spoken label. */
export function Field({ label, error, warning, children }: FieldProps): ReactNode {
  const message = error ?? warning;
  const color = error ? 'red' : 'orange';
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
      {message ? (
        <View style={styles.message}>
          <Icon name="alert-circle-outline" size={16} color={color} />
          <AppText role="alert" variant="captionStrong" color={color} style={styles.messageText}>
            {message}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.xs + 2 },
  label: { paddingHorizontal: Spacing.xs },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingHorizontal: Spacing.xs,
  },
  messageText: { flex: 1 },
});
