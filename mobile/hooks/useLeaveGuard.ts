import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { confirm, type Question } from '@/stores/confirm';

export const discardQuestion = (): Question => ({
  title: i18n.t('discard.title'),
  message: i18n.t('discard.message'),
  confirmLabel: i18n.t('discard.confirm'),
  cancelLabel: i18n.t('discard.cancel'),
  danger: true,
});

/** Asks before the screen is left while it holds unsaved input. Call `release` just before leaving after a save. */
export function useLeaveGuard(unsaved: boolean, question?: Question) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirm(question ?? discardQuestion()))) navigation.dispatch(data.action);
    // The browser's Back has changed the address by now, and a second one would leave the app.
    else if (Platform.OS === 'web' && data.action.type === 'RESET') window.history.forward();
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
