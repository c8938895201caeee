import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing, type Tone } from '../../constants/theme';
import type { LabelledAction } from '../../types/labelledAction';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
}

/** The centered content of an empty, no-results, not-found, error or permission-denied state. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.lg,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: Spacing.xs },
});
