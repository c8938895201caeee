import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';

/** An `EmptyState` for a screen that does not scroll itself, so that large text is not clipped. */
export function ScrollableEmptyState(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
