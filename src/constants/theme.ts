const lightColors = {
  background: '#F6F7FB',
  surface: '#FFFFFF',
  /** The selected segment of a control on `muted`. */
  raised: '#FFFFFF',
  muted: '#EEF0F7',
  border: '#E4E7F0',
  backdrop: 'rgba(15, 18, 32, 0.48)',
  text: '#1E2335',
  textSecondary: '#5F6880',
  primary: '#4F46E5',
  primaryTint: '#ECECFE',
  onPrimary: '#FFFFFF',
  red: '#C81E43',
  redTint: '#FFE9ED',
  orange: '#B4460A',
  orangeTint: '#FFEEDF',
  yellow: '#856200',
  yellowTint: '#FEF6D3',
  green: '#047857',
  greenTint: '#DDF7EB',
  neutral: '#5F6880',
  neutralTint: '#EEF0F7',
  switchTrack: '#C3C9DB',
  switchThumb: '#FFFFFF',
  toast: '#1E2335',
  onToast: '#FFFFFF',
  toastAction: '#B9BDFF',
  toastError: '#FF8A9E',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#0F1220',
  surface: '#1A1E30',
  raised: '#3A4063',
  muted: '#242940',
  border: '#2A2F47',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  text: '#EEF0F8',
  textSecondary: '#9CA4BC',
  primary: '#9BA1FF',
  primaryTint: '#272A55',
  onPrimary: '#14163A',
  red: '#FF8A9E',
  redTint: '#3D1F2E',
  orange: '#FFA865',
  orangeTint: '#3B2A22',
  yellow: '#F2D15C',
  yellowTint: '#36321F',
  green: '#5EDBA8',
  greenTint: '#16352F',
  neutral: '#9CA4BC',
  neutralTint: '#242940',
  switchTrack: '#454C6E',
  toast: '#343A5A',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** A color with a tint: `colors[tone]` has at least 4.5:1 contrast on `getTintColor(tone)`. */
export type Tone = 'primary' | 'red' | 'orange' | 'yellow' | 'green' | 'neutral';

export function getTintColor(colors: Colors, tone: Tone): string {
  return colors[`${tone}Tint`];
}

/** Bars, rings and dots by status color; the same in both themes. */
export const IndicatorColors = {
  red: '#F43F5E',
  orange: '#F97316',
  yellow: '#EAB308',
  green: '#10B981',
  neutral: '#A3ABC4',
} as const;

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const Radius = { field: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const Sizes = { touchTarget: 44, control: 52, addButton: 56, tabBar: 64 } as const;

export const Fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const Typography = {
  title: { fontFamily: Fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  cardTitle: { fontFamily: Fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: Fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: Fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: Fonts.semibold, fontSize: 16, lineHeight: 21 },
  small: { fontFamily: Fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: Fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: Fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: Fonts.semibold, fontSize: 13, lineHeight: 18 },
} as const;

/** Values for the `boxShadow` style. */
export const Shadows = {
  raised: '0 1px 3px rgba(15, 18, 32, 0.14)',
  floating: '0 6px 16px rgba(15, 18, 32, 0.24)',
  primary: '0 6px 18px rgba(79, 70, 229, 0.28)',
} as const;
