import { useMemo } from 'react';
import type { Colors } from '../constants/theme';
import { useTheme } from './useTheme';

/** Returns the style sheet that `createStyles` builds from the current theme's colors. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
