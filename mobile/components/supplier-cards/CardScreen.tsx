import type { Clash } from '@fruit/domain/supplier-cards/merge';
import { MAX_CONTACTS, type SupplierCard } from '@fruit/domain/supplier-cards/schema';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { FormActions } from '@/components/form/FormActions';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { NotAllowed } from '@/components/partners/NotAllowed';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useLinkWith } from '@/hooks/partners/useLinks';
import { useCanAct, useCompany } from '@/hooks/session';
import { BLANK_CONTACT, useCardForm, type CardClash } from '@/hooks/supplier-cards/useCardForm';
import { useStrategyFigures } from '@/hooks/supplier-cards/useStrategyFigures';
import { useSupplierCard } from '@/hooks/supplier-cards/useSupplierCards';

export function CardScreen({ supplierId }: { supplierId: string }) {
  const { t } = useTranslation(['supplierCards', 'partners']);
  const query = useSupplierCard(supplierId);
  if (!useCanAct('buyer')) return <NotAllowed title={t('title')} message={t('notAllowed')} />;
  if (query.data) return <CardForm card={query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>{() => <EmptyState icon="link-off" title={t('partners:page.missing')} />}</QueryState>
    </Screen>
  );
}

function CardForm({ card }: { card: SupplierCard }) {
  const { t } = useTranslation('supplierCards');
  const { currency } = useCompany();
  const supplier = useLinkWith(card.id, 'buyer').data?.partner;
  const { control, submit, submitting, message, contacts, clash } = useCardForm(card);

  return (
    <Screen
      title={t('title')}
      banner={clash && <ClashNotice {...clash} />}
      footer={<FormActions onSubmit={submit} busy={submitting} error={message} />}
    >
      <Stack gap="xs">
        <AppText variant="heading">{supplier?.name}</AppText>
        <IconRow icon="lock" color="secondary" text={t('private')} />
      </Stack>
      <Section title={t('strategy')} gap="lg">
        <NumberField control={control} name="strategy.targetPricePerKg" label={t('targetField', { currency })} />
        <NumberField control={control} name="strategy.monthlyVolumeKg" label={t('volumeField')} />
        <TextField control={control} name="strategy.notes" label={t('notes')} multiline style={{ minHeight: 120 }} />
      </Section>
      <Section title={t('contacts')} gap="md">
        {contacts.fields.map(({ id }, index) => (
          <Card key={id} testID="contact-form">
            <Row>
              <AppText variant="strong" grow>
                {t('contact', { number: index + 1 })}
              </AppText>
              <IconButton
                icon="delete"
                tone="danger"
                label={t('removeContact', { number: index + 1 })}
                onPress={() => contacts.remove(index)}
              />
            </Row>

            <TextField
              control={control}
              name={`contacts.${index}.name`}
              label={t('name')}
              autoCapitalize="words"
              required
            />
            <TextField control={control} name={`contacts.${index}.role`} label={t('role')} />
            <TextField control={control} name={`contacts.${index}.phone`} label={t('phone')} kind="phone" />
            <TextField control={control} name={`contacts.${index}.email`} label={t('email')} kind="email" />
          </Card>
        ))}
        {contacts.fields.length < MAX_CONTACTS && (
          <Button
            variant="outline"
            icon="person-add"
            label={t('addContact')}
            onPress={() => contacts.append(BLANK_CONTACT)}
          />
        )}
      </Section>
    </Screen>
  );
}

function ClashNotice({ theirs, parts }: CardClash) {
  const { t } = useTranslation('supplierCards');
  const figures = useStrategyFigures()(theirs.strategy);

  function describe(clash: Clash) {
    const part = t(clash);
    if (clash === 'contacts' || clash === 'notes') return t('clash.bothKept', { part });
    const value = figures[clash];
    return value === null ? t('clash.cleared', { part }) : t('clash.theirs', { part, value });
  }

  return (
    <Notice
      banner
      tone="warning"
      title={t('clash.title', { name: theirs.updatedByName })}
      message={[...parts.map(describe), t('clash.message')].join('\n')}
    />
  );
}
