import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sizes, Spacing, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** By default, the title is bold when it has a subtitle. */
  titleVariant?: 'body' | 'bodyStrong';
  /** Shown after the title; it wraps below when the two do not fit on one line. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

/** The layout of a `RowGroup` row. Use it directly for a row that is not pressable. */
export function RowContent({
  title,
  subtitle,
  titleVariant = subtitle ? 'bodyStrong' : 'body',
  value,
  icon,
  tone,
  trailing,
}: RowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size="small" />}
      <View style={styles.texts}>
        <View style={styles.shrinkable}>
          <AppText variant={titleVariant}>{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="small" color="textSecondary" style={styles.shrinkable}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: Sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.sm + 2,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
