import { fonts } from './tokens';

export const ICON_FONT = 'MaterialIcons';

/** For expo-font's `useFonts`. Inter is cut down to the Latin alphabets. */
export const fontAssets: Record<string, number> = {
  [fonts.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [fonts.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  [ICON_FONT]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf'),
};
