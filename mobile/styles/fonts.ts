import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { fonts } from './tokens';

export const ICON_FONT = MaterialIcons.getFontFamily();

/** For expo-font's `useFonts`. Inter is cut down to the Latin alphabets. */
export const fontAssets = {
  [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [fonts.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  ...MaterialIcons.font,
};
