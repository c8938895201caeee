import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, Radius, Spacing, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import type { LabelledAction } from '../../types/labelledAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  /** A red banner is an error, which screen readers announce. */
  tone: Tone;
  icon?: IconName;
  /** Bold text that starts the message's line. */
  title?: string;
  message: string;
  action?: LabelledAction;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon = 'alert-circle-outline',
  title,
  message,
  action,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isError = tone === 'red';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: getTintColor(colors, tone) }]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <AppText role={isError ? 'alert' : undefined} variant="small" color={tone}>
          {title ? (
            <AppText variant="smallStrong" color={tone === 'neutral' ? 'text' : tone}>
              {title}{' '}
            </AppText>
          ) : null}
          {message}
        </AppText>
        {children}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: Spacing.md,
    paddingHorizontal: Spacing.md + 2,
    paddingVertical: Spacing.md,
    borderRadius: Radius.field,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -Spacing.md },
});
