import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText, Screen } from '../common';

interface ProgressStateProps {
  title: string;
}

/** Fills the screen while a request needs no input. */
export function ProgressState({ title }: ProgressStateProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Screen>
      <View style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: Spacing.lg, padding: Spacing.xl },
});
