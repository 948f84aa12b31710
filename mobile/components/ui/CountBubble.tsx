import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';

/** How many things wait. Draws nothing for zero. */
export function CountBubble({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.bubble, style]}>
      <AppText variant="caption" weight="semibold" color="onAccent" figures maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  bubble: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
