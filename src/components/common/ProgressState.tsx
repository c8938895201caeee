import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  title: string;
  /** From 0 to 1; omitted when the duration is unknown. */
  progress?: number;
}

/** The centered content of a screen during an operation that needs no input. */
export function ProgressState({ title, progress }: ProgressStateProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {progress !== undefined && (
        <Card>
          <ProgressBar progress={progress} label={title} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: Spacing.lg, padding: Spacing.xxl },
});
