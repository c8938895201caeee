import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  /** A line above the title. */
  caption?: string;
}

/** The large title of a tab. It has the same position with and without a caption. */
export function ScreenTitle({ title, caption }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 64, justifyContent: 'flex-end', paddingTop: Spacing.md },
});
