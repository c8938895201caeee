import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/**
 * A `Pressable` with the button role and the app's pressed look. It ignores presses on an unfocused
 * screen: a closing screen stays mounted and still receives the taps that were already queued.
 */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const navigation = useContext(NavigationContext);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={event => {
        if (!navigation || navigation.isFocused()) {
          onPress?.(event);
        }
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
