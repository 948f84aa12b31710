import type { Language } from '@fruit/domain/languages';
import { useAction } from '@/hooks/useAction';
import { showLanguage } from '@/locales/i18n';
import { savePreferences } from '@/services/account';
import { setLanguage, useSession } from '@/stores/session';

export function useLanguageChoice() {
  const language = useSession((session) => session.language);
  const { mutate: choose } = useAction(async (chosen: Language) => {
    await showLanguage(chosen);
    setLanguage(chosen);
    // The server writes its mail in this language. Signing in tells it too.
    if (useSession.getState().token) await savePreferences({ language: chosen });
  });
  return { language, choose };
}
