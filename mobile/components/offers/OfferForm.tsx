import { CURRENCY_CODES } from '@fruit/domain/iso-codes';
import { DEFAULT_VALIDITY_DAYS, QUALITY_CLASSES } from '@fruit/domain/offers/status';
import { useTranslation } from 'react-i18next';
import { ProductField } from '@/components/catalog/ProductField';
import { CertificatesField } from '@/components/certificates/CertificatesField';
import { CountryField } from '@/components/form/CountryField';
import { FormActions } from '@/components/form/FormActions';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/layout/Section';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useOfferForm, type OfferFormSource } from '@/hooks/offers/useOfferForm';
import { useOnline } from '@/stores/connection';
import { PricePreview } from './PricePreview';

const CURRENCIES = CURRENCY_CODES.map((code) => ({ value: code, label: code }));

export function OfferForm(source: OfferFormSource) {
  const { t } = useTranslation(['offers', 'common']);
  const { control, isExpired, save, saveDraft, submitting, message } = useOfferForm(source);
  const online = useOnline();
  const status = source.offer?.status ?? 'draft';
  const days = DEFAULT_VALIDITY_DAYS;
  const classes = [
    { value: '', label: t('form.noClass') },
    ...QUALITY_CLASSES.map((name) => ({ value: name, label: name })),
  ];

  return (
    <Stack gap="xl">
      {isExpired && <Notice tone="warning" message={t('form.expired', { days })} />}
      {status === 'paused' && !isExpired && <Notice tone="neutral" message={t('form.paused')} />}

      <Section title={t('form.goods')} gap="md">
        <ProductField control={control} name="productId" label={t('form.product')} required />
        <TextField control={control} name="variety" label={t('form.variety')} />
        <CountryField control={control} name="origin" label={t('form.origin')} required />
        <Row gap="md" align="flex-start">
          <TextField grow control={control} name="caliber" label={t('form.caliber')} autoCorrect={false} />
          <SelectField grow control={control} name="qualityClass" label={t('form.qualityClass')} options={classes} />
        </Row>
        <SwitchField control={control} name="organic" label={t('form.organic')} />
      </Section>

      <Section title={t('form.packing')} gap="md">
        <TextField
          control={control}
          name="packaging"
          label={t('form.packaging')}
          placeholder={t('form.packagingExample')}
        />
        <Row gap="md" align="flex-start">
          <NumberField grow control={control} name="netWeightKg" label={t('form.netWeight')} suffix="kg" required />
          <NumberField
            grow
            integer
            control={control}
            name="packagesPerPallet"
            label={t('form.packagesPerPallet')}
            required
          />
        </Row>
      </Section>

      <Section title={t('form.priceAndStock')} gap="md">
        <Row gap="md" align="flex-start">
          <NumberField grow control={control} name="pricePerPackage" label={t('form.price')} required />
          <SelectField grow control={control} name="currency" label={t('form.currency')} options={CURRENCIES} />
        </Row>
        <NumberField integer control={control} name="availablePackages" label={t('form.stock')} required />
        <PricePreview control={control} />
        <MomentField
          control={control}
          name="validUntil"
          mode="datetime"
          label={t('form.validUntil')}
          hint={t('form.validUntilHint', { days })}
        />
      </Section>

      <Section title={t('form.more')} gap="md">
        <TextField control={control} name="sku" kind="code" label={t('form.sku')} hint={t('form.skuHint')} />
        <CertificatesField control={control} name="certificateIds" />
      </Section>

      <Stack gap="sm">
        {!online && <Notice tone="warning" icon="cloud-off" message={t('offline')} />}
        <FormActions
          onSubmit={save}
          submitLabel={t(status === 'draft' ? 'form.publish' : 'common:actions.save')}
          busy={submitting}
          disabled={!online}
          error={message}
        />
        {status === 'draft' && (
          <Button variant="text" label={t('form.saveDraft')} disabled={submitting || !online} onPress={saveDraft} />
        )}
      </Stack>
    </Stack>
  );
}
