import { darkTheme, IndicatorColors, lightTheme } from '../../src/constants/theme';
import { findInProjectFile } from './projectFiles';

const THEME_COLORS = [lightTheme.colors, darkTheme.colors, IndicatorColors].flatMap(Object.values);

describe('native colors', () => {
  it.each([
    'android/app/src/main/res/values/colors.xml',
    'android/app/src/main/res/values-night/colors.xml',
    'ios/NavremeWidget/WidgetColors.swift',
  ])('in %s are theme colors', filePath => {
    const colors = findInProjectFile(filePath, /(?:#|0x)([0-9A-F]{6})/g).map(rgb => `#${rgb}`);

    expect(colors).not.toEqual([]);
    expect(THEME_COLORS).toEqual(expect.arrayContaining(colors));
  });
});
