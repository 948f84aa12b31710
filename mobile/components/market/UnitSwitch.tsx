import { PRICE_UNITS } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import { useUnit } from '@/hooks/session';
import { setUnit } from '@/stores/session';

/** Chooses the unit in which prices are shown, everywhere in the app. */
export function UnitSwitch() {
  const { t } = useTranslation(['market', 'common']);
  const options = PRICE_UNITS.map((unit) => ({ value: unit, label: t(`common:units.${unit}`) }));
  return <Segmented label={t('priceUnit')} options={options} value={useUnit()} onChange={setUnit} />;
}
