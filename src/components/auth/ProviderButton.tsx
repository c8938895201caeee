import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Radius, Sizes, Spacing, type Theme } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ProviderName } from '../../types/account';
import { AppText, Touchable } from '../common';
import { GoogleLogo } from './GoogleLogo';

interface ProviderButtonProps {
  providerName: ProviderName;
  isBusy: boolean;
  onPress: () => void;
}

interface ButtonColors {
  color: string;
  backgroundColor: string;
  borderColor: string;
}

function getButtonColors(providerName: ProviderName, { colors, isDark }: Theme): ButtonColors {
  if (providerName === 'google') {
    return { color: colors.text, backgroundColor: colors.surface, borderColor: colors.border };
  }
  // Apple's guidelines allow only pure black and white.
  return isDark
    ? { color: 'black', backgroundColor: 'white', borderColor: 'white' }
    : { color: 'white', backgroundColor: 'black', borderColor: 'black' };
}

export function ProviderButton({ providerName, isBusy, onPress }: ProviderButtonProps): ReactNode {
  const { t } = useTranslation();
  const { color, ...frameColors } = getButtonColors(providerName, useTheme());
  const label = t(`auth.continueWith.${providerName}`);
  const logo =
    providerName === 'apple' ? (
      <MaterialDesignIcons aria-hidden name="apple" size={22} color={color} />
    ) : (
      <GoogleLogo />
    );

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, frameColors]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : logo}
      <AppText variant="bodyStrong" align="center" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    padding: Spacing.sm,
    borderRadius: Radius.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
