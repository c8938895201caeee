import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Omitted in a virtualized list, where the title is a row of its own. */
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.sm },
  title: { paddingHorizontal: Spacing.xs, paddingTop: Spacing.xs },
});
