import { fonts } from './tokens';

/** For expo-font's `useFonts`. Inter, cut down to the Latin alphabets. */
export const fontAssets: Record<string, number> = {
  [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [fonts.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};
