import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightTheme } from '../../constants/theme';

const { primary, onPrimary } = lightTheme.colors;

interface AppLogoProps {
  size: number;
}

/** The shapes of assets/logo.svg. Like the app icon, it has the same colors in both themes. */
export function AppLogo({ size }: AppLogoProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={primary} />
      <G
        fill="none"
        stroke={onPrimary}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={48} cy={48} r={27} strokeOpacity={0.25} />
        <Path d="M48 21a27 27 0 1 1-27 27" />
        <Path d="m37 49 8 8 14-16" />
      </G>
    </Svg>
  );
}
