import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing, type Tone } from '../../constants/theme';
import { AppText, type IconName, IconTile } from '../common';

export interface IntroHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function IntroHeader({ icon, tone, title, message }: IntroHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText
        role="heading"
        variant="title"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: Spacing.sm, padding: Spacing.sm },
  title: { marginTop: Spacing.sm },
});
