import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/stores/toast';
import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const icons = { success: 'check-circle', danger: 'error', info: 'info' } as const;
/** Above a tab bar or a pinned footer. */
const CLEARANCE = 88;

/** Draws what `showToast` was given. Mounted once, in the root layout. */
export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.tone === 'danger' ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.anchor, { bottom: bottom + CLEARANCE }]}>
      <View role="status" testID="toast" style={styles.toast}>
        <Icon name={icons[toast.tone]} color="onInverse" />
        <AppText variant="small" color="onInverse" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  anchor: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
}));
