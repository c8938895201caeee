import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from '../common';
import { AppLogo } from './AppLogo';

/** Below this window height the header is one row, so that Sign in is visible without scrolling. */
const COMPACT_HEIGHT = 740;

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View style={[styles.header, isCompact && styles.compact]}>
      <AppLogo size={isCompact ? 44 : 72} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        Navreme
      </AppText>
      {!isCompact && (
        <AppText color="textSecondary" align="center">
          {t('auth.tagline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.md,
  },
  compact: { flexDirection: 'row', gap: Spacing.md },
});
