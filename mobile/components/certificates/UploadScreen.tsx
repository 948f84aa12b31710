import { CERTIFICATE_TYPES, MAX_CERTIFICATE_BYTES } from '@fruit/domain/certificates/rules';
import { MEGABYTE } from '@fruit/domain/files';
import { useTranslation } from 'react-i18next';
import { ProductField } from '@/components/catalog/ProductField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormActions } from '@/components/form/FormActions';
import { MomentField } from '@/components/form/MomentField';
import { PickerBox } from '@/components/form/PickerBox';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { useCertificateForm } from '@/hooks/certificates/useCertificateForm';

export function UploadScreen() {
  const { t } = useTranslation(['certificates', 'common']);
  const { control, field, pick, submit, submitting, message, mayRetry } = useCertificateForm();
  const file = field('file');
  const types = CERTIFICATE_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));
  const submitLabel = t(submitting ? 'form.uploading' : mayRetry ? 'common:actions.retry' : 'form.submit');

  return (
    <Screen
      title={t('upload')}
      footer={<FormActions submitLabel={submitLabel} onSubmit={submit} busy={submitting} error={message} />}
    >
      <FieldFrame
        label={t('form.file')}
        hint={t('form.fileHint', { max: MAX_CERTIFICATE_BYTES / MEGABYTE })}
        error={file.error}
        required
      >
        <PickerBox
          label={t('form.chooseFile')}
          placeholder={t('form.chooseFile')}
          text={file.value?.name}
          icon="attach-file"
          invalid={file.error !== undefined}
          disabled={submitting}
          onPress={pick}
        />
      </FieldFrame>
      <TextField control={control} name="title" label={t('form.title')} required />
      <SelectField control={control} name="type" label={t('form.type')} options={types} required />
      <ProductField control={control} name="productId" label={t('form.product')} hint={t('form.productHint')} />
      <MomentField control={control} name="expiresAt" label={t('form.expiresAt')} />
    </Screen>
  );
}
