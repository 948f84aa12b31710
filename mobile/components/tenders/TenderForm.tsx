import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductField } from '@/components/catalog/ProductField';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { ChoicesField } from '@/components/form/ChoicesField';
import { FormActions } from '@/components/form/FormActions';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/layout/Section';
import { DealPreview } from '@/components/negotiations/DealPreview';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { useActivePartners } from '@/hooks/partners/useLinks';
import { useCanAct, useCompany } from '@/hooks/session';
import { useTenderForm, type TenderStart } from '@/hooks/tenders/useTenderForm';
import { useOnline } from '@/stores/connection';
import { issueText } from '@/utils/issues';
import { typedNumber } from '@/utils/numbers';
import { FormerDraftNotice } from './FormerDraftNotice';

/** A new tender, or a draft's edit. */
export function TenderForm(start: TenderStart) {
  return useCanAct('buyer') ? (
    <TenderFields {...start} />
  ) : (
    <EmptyState icon="lock" title={issueText({ code: 'forbidden' })} />
  );
}

function TenderFields(start: TenderStart) {
  const { t } = useTranslation(['tenders', 'negotiations', 'common']);
  const { currency } = useCompany();
  const online = useOnline();
  const suppliers = useActivePartners('buyer');
  const { form, control, field, isEditable, saveAs, savingAs, message } = useTenderForm(start);
  const [price, packages, weight, deliveryFrom] = form.watch([
    'targetPrice',
    'packages',
    'netWeightKg',
    'deliveryFrom',
  ]);
  const everyone = suppliers.data?.map(({ partner }) => partner.id) ?? [];
  const disabled = !online || savingAs !== undefined;
  return (
    <>
      <Section title={t('sections.goods')} gap="md">
        <ProductField control={control} name="productId" label={t('fields.product')} required />
        <Row gap="md" align="flex-start">
          <TextField control={control} name="caliber" label={t('fields.caliber')} grow />
          <TextField control={control} name="packaging" label={t('fields.packaging')} grow />
        </Row>
        <Row gap="md" align="flex-start">
          <NumberField control={control} name="packages" label={t('negotiations:packages')} integer required grow />
          <NumberField
            control={control}
            name="netWeightKg"
            label={t('fields.netWeight')}
            hint={t('hints.netWeight')}
            suffix="kg"
            grow
          />
        </Row>
        <NumberField
          control={control}
          name="targetPrice"
          label={t('fields.targetPerPackage')}
          hint={t('hints.target')}
          suffix={currency}
        />
        {price !== '' && (
          <DealPreview price={price} packages={packages} netWeightKg={typedNumber(weight)} currency={currency} />
        )}
      </Section>
      <Section title={t('sections.dates')} gap="md">
        <MomentField control={control} name="deliveryFrom" label={t('fields.deliveryFrom')} required />
        <MomentField
          control={control}
          name="deliveryTo"
          label={t('fields.deliveryTo')}
          min={deliveryFrom || undefined}
          required
        />
        <MomentField control={control} name="deadline" mode="datetime" label={t('fields.deadline')} required />
      </Section>
      <Section
        title={t('sections.suppliers')}
        action={
          everyone.length > 1 && (
            <Button
              compact
              variant="text"
              label={t('inviteAll')}
              onPress={() => field('invitedSupplierIds').onChange(everyone)}
            />
          )
        }
      >
        <QueryState query={suppliers}>
          {(links) => (
            <>
              {links.length === 0 && (
                <Notice
                  message={t('noSuppliers')}
                  action={{ label: t('findSuppliers'), onPress: () => router.push('/partners') }}
                />
              )}
              <ChoicesField
                control={control}
                name="invitedSupplierIds"
                label={t('fields.invited')}
                options={links.map(({ partner }) => ({ value: partner.id, label: partner.name }))}
                required
              />
            </>
          )}
        </QueryState>
      </Section>
      {start.draft && !isEditable ? (
        <FormerDraftNotice tender={start.draft} />
      ) : (
        <>
          <FormActions
            submitLabel={t('launch')}
            onSubmit={() => saveAs('open')}
            busy={savingAs === 'open'}
            disabled={disabled}
            error={online ? message : t('common:failures.offline')}
          />
          <Button
            variant="outline"
            label={t('saveDraft')}
            busy={savingAs === 'draft'}
            disabled={disabled}
            onPress={() => saveAs('draft')}
          />
        </>
      )}
    </>
  );
}
