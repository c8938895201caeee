import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { type Colors, Radius, Shadows } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A `RowGroup` row that is one switch: the whole row is its touch target and its label. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={isDisabled && styles.disabled}
    >
      <RowContent
        {...content}
        titleVariant="body"
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      borderRadius: Radius.round,
      backgroundColor: colors.switchTrack,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: Radius.round,
      backgroundColor: colors.switchThumb,
      boxShadow: Shadows.raised,
    },
    disabled: { opacity: 0.45 },
  });
