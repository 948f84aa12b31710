import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TenderList } from '@/components/tenders/TenderList';
import { useSide } from '@/hooks/session';

export default function TendersRoute() {
  const { t } = useTranslation('tenders');
  const side = useSide();
  return (
    <Screen title={t(`title.${side}`)} scroll={false}>
      <TenderList side={side} />
    </Screen>
  );
}
