import { remembering } from '@fruit/domain/remembering';
import type { PriceUnit } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales/i18n';
import { formatNumber } from '@/utils/numbers';

const BLANK = '\0';

/** For a text without plural forms, which can be translated once and filled in for each row. */
const withText = (text: string) => (value: string) => text.replace(BLANK, () => value);
const withNumber = (text: string) => (value: number) => withText(text)(formatNumber(value));

function textsInCurrentLanguage() {
  const t = i18n.getFixedT(null, ['market', 'common']);
  return {
    order: t('order'),
    organic: t('fields.organic'),
    gone: t('row.gone'),
    compare: t('group.compare'),
    less: t('group.less'),
    more: withNumber(t('group.more', { number: BLANK })),
    unit: remembering((unit: PriceUnit) => t(`common:units.${unit}`)),
    orderFrom: withText(t('orderFrom', { supplier: BLANK })),
    qualityClass: withText(t('row.qualityClass', { name: BLANK })),
    left: withNumber(t('row.left', { number: BLANK })),
    offers: remembering((count: number) => t('offers', { count })),
    suppliers: remembering((count: number) => t('suppliers', { count })),
    compareProduct: withText(t('group.compareProduct', { product: BLANK })),
    unpin: withText(t('group.unpin', { product: BLANK })),
    pin: withText(t('group.pin', { product: BLANK })),
  };
}

const textsIn = remembering((_language: string) => textsInCurrentLanguage());

/** The texts of the list's rows, translated once: at each key of a search, a screenful of rows is drawn again. */
export const useRowTexts = () => textsIn(useTranslation().i18n.language);
