import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { confirm } from '@/stores/confirm';

/** Asks before the screen is left while it holds unsaved input. Call `release` just before leaving after a save. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    released.current = false;
    if (Platform.OS !== 'web') return;
    const askBrowser = (event: BeforeUnloadEvent) => released.current || event.preventDefault();
    window.addEventListener('beforeunload', askBrowser);
    return () => window.removeEventListener('beforeunload', askBrowser);
  }, [unsaved]);

  return { release: () => void (released.current = true) };
}
