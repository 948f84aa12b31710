import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { showLanguage } from '@/locales/i18n';
// These two wipe the device when a session ends, which may be before anything has used them.
import '@/services/files/kept';
import '@/services/offline-copy';
import { watchNetwork } from '@/services/network';
import { followOtherTabs } from '@/services/other-tabs';
import { useSession } from '@/stores/session';
import { fontAssets } from '@/styles/fonts';

void SplashScreen.preventAutoHideAsync();

async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  followOtherTabs();
  // Where the texts cannot be fetched, English beats no app.
  await showLanguage(useSession.getState().language).catch(() => undefined);
}

/** True once the saved session, its language and the fonts are in place. */
export function useStartUp(): boolean {
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  // A browser swaps the fonts in when they arrive, so a slow network need not hold up the first screen.
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    void restoreSession().then(() => setRestored(true));
    return watchNetwork();
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
