import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { Fonts } from '../constants/theme';

/** Loads the bundled fonts. Returns true once they have loaded, or failed and left the system's. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [Fonts.regular]: Inter_400Regular,
    [Fonts.semibold]: Inter_600SemiBold,
    [Fonts.bold]: Inter_700Bold,
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
  return isLoaded || error !== null;
}
