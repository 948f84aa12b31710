import { LANGUAGES, type Translated } from '@fruit/domain/languages';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import { useLanguageChoice } from '@/hooks/settings/useLanguageChoice';

/** Each in its own language, so that it can be found from any other. */
const NAMES: Translated = { en: 'English', fr: 'Français', es: 'Español' };
const OPTIONS = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));

export function LanguageSwitch() {
  const { t } = useTranslation('settings');
  const { language, choose } = useLanguageChoice();
  return <Segmented label={t('language')} options={OPTIONS} value={language} onChange={choose} />;
}
