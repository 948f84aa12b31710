import type { SupplierCard } from '@fruit/domain/supplier-cards/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/QueryState';
import { ValueRow } from '@/components/data/ValueRow';
import { Section } from '@/components/layout/Section';
import { EditButton } from '@/components/partners/EditButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useCanAct } from '@/hooks/session';
import { useStrategyFigures } from '@/hooks/supplier-cards/useStrategyFigures';
import { useSupplierCard } from '@/hooks/supplier-cards/useSupplierCards';
import { formatDateTime } from '@/utils/dates';
import { ContactRow } from './ContactRow';

export function SupplierCardSection({ supplierId }: { supplierId: string }) {
  const { t } = useTranslation('supplierCards');
  const query = useSupplierCard(supplierId);
  const mayEdit = useCanAct('buyer');
  const edit = <EditButton label={t('edit')} onPress={() => router.push(`/partners/card/${supplierId}`)} />;
  return (
    <Section title={t('title')} action={mayEdit && edit} testID="supplier-card">
      <QueryState query={query}>{(card) => card && <CardDetails card={card} />}</QueryState>
    </Section>
  );
}

function CardDetails({ card }: { card: SupplierCard }) {
  const { t } = useTranslation('supplierCards');
  const figures = useStrategyFigures()(card.strategy);
  const { contacts, strategy, updatedAt, updatedByName } = card;
  return (
    <>
      {contacts.map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
      <ValueRow label={t('targetPricePerKg')} value={figures.targetPricePerKg} />
      <ValueRow label={t('monthlyVolumeKg')} value={figures.monthlyVolumeKg} />
      {strategy.notes !== '' && <Notice tone="neutral" icon="sticky-note-2" message={strategy.notes} />}
      <AppText variant={updatedAt ? 'caption' : 'small'} color="secondary">
        {updatedAt
          ? t('editedBy', { name: updatedByName, when: formatDateTime(updatedAt) })
          : `${t('empty')} ${t('private')}`}
      </AppText>
    </>
  );
}
