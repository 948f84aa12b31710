import type { PriceUnit } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/locales/i18n';
import { remembering } from '@/utils/remembering';

function textsInCurrentLanguage() {
  const t = i18n.getFixedT(null, ['market', 'common']);
  return {
    order: t('order'),
    organic: t('fields.organic'),
    gone: t('row.gone'),
    compare: t('group.compare'),
    less: t('group.less'),
    more: remembering((number: number) => t('group.more', { number })),
    unit: remembering((unit: PriceUnit) => t(`common:units.${unit}`)),
    orderFrom: remembering((supplier: string) => t('orderFrom', { supplier })),
    qualityClass: remembering((name: string) => t('row.qualityClass', { name })),
    left: remembering((number: number) => t('row.left', { number })),
    offers: remembering((count: number) => t('offers', { count })),
    suppliers: remembering((count: number) => t('suppliers', { count })),
    compareProduct: remembering((product: string) => t('group.compareProduct', { product })),
    unpin: remembering((product: string) => t('group.unpin', { product })),
    pin: remembering((product: string) => t('group.pin', { product })),
  };
}

const textsIn = remembering((_language: string) => textsInCurrentLanguage());

/** The texts of the list's rows, translated once: at each key of a search, a screenful of rows is drawn again. */
export const useRowTexts = () => textsIn(useTranslation().i18n.language);
