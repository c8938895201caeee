import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { FormLayoutContext } from '../../context/FormLayoutContext';

export interface ScrollTargetRef {
  /** Closes the keyboard and scrolls to the fields. */
  focus: () => void;
}

interface ScrollTargetProps {
  ref: Ref<ScrollTargetRef>;
  children: ReactNode;
}

/** Wraps fields that have no text input, so that a failed submit scrolls to them instead. */
export function ScrollTarget({ ref, children }: ScrollTargetProps): ReactNode {
  const { scrollToField } = useContext(FormLayoutContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      Keyboard.dismiss();
      if (viewRef.current) {
        scrollToField?.(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.fields}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: Spacing.md },
});
