import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import { type Colors, Radius, Sizes } from '../constants/theme';
import { useStyles } from '../hooks/useStyles';

const TABS = [
  { routeName: 'Home', labelKey: 'home', icon: 'home-variant' },
  { routeName: 'Calendar', labelKey: 'calendar', icon: 'calendar-month' },
  { routeName: 'Settings', labelKey: 'settings', icon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function pressTab(routeName: string): void {
    // `useScrollToTop` listens to this event.
    const target = state.routes.find(route => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => pressTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, height: Sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
    pill: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: Radius.round,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryTint },
  });
