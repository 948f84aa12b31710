import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from 'expo-router';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/styles/theme';
import { sizes } from '@/styles/tokens';
import { KeyboardRoom } from './KeyboardRoom';

interface ScreenProps {
  /** Shown in the navigator's header. */
  title?: string;
  /** Icon buttons on the right of the header. */
  actions?: ReactNode;
  /** False for a screen that holds a list or scrolls by itself; it then has no padding either. */
  scroll?: boolean;
  /** Forms and details stay narrow on a tablet. By default a screen that doesn't scroll is wide. */
  width?: 'narrow' | 'wide';
  /** Pinned under the header, edge to edge. */
  banner?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen without a header, which must clear the status bar itself. */
  headerless?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, actions, scroll = true, width = scroll ? 'narrow' : 'wide', banner, footer, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  useLayoutEffect(() => {
    if (title === undefined) return;
    navigation.setOptions({
      title,
      headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
    });
  }, [navigation, title, actions, styles]);

  const column = [styles.column, { maxWidth: width === 'narrow' ? sizes.narrowPage : sizes.widePage }];
  const safeArea = {
    paddingTop: props.headerless ? insets.top : 0,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View testID={props.testID} style={[styles.screen, safeArea]}>
      <KeyboardRoom>
        {banner}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.scrolled]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footerBar}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardRoom>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrolled: { flexGrow: 1, padding: space.lg, paddingBottom: space.xl, gap: space.lg },
  actions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
