import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 300;

/**
 * Blocks all touches briefly after it mounts. The second tap of a double tap would otherwise press
 * the control that the next screen has at the same position.
 */
export function DoubleTapGuard(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    isBlocking && (
      <View testID="doubleTapGuard" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
