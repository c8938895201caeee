import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colors, IndicatorColors, Radius, Shadows, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { Card, IconTile, ProgressBar } from '../common';

const CARDS = [
  { icon: 'autorenew', tone: 'orange', transform: [{ translateX: -14 }, { rotate: '-5deg' }] },
  {
    icon: 'shield-check-outline',
    tone: 'green',
    transform: [{ translateX: 14 }, { rotate: '4deg' }],
  },
] as const;

export function FirstRunIllustration(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.disc}>
      {CARDS.map(({ icon, tone, transform }) => (
        <Card key={icon} style={[styles.card, { transform }]}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.lines}>
            <View style={styles.nameLine} />
            <ProgressBar progress={0.64} color={IndicatorColors[tone]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    disc: {
      width: 168,
      height: 168,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: Radius.round,
      backgroundColor: colors.primaryTint,
    },
    card: {
      width: 186,
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.md,
      padding: Spacing.sm,
      boxShadow: Shadows.raised,
    },
    lines: { flex: 1, gap: Spacing.sm, paddingRight: Spacing.sm },
    nameLine: {
      width: '70%',
      height: 8,
      borderRadius: Radius.round,
      backgroundColor: colors.muted,
    },
  });
