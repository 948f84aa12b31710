import { PRODUCT_CATEGORIES } from '@fruit/domain/catalog/categories';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormActions } from '@/components/form/FormActions';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Stack } from '@/components/ui/Stack';
import { useNewProduct } from '@/hooks/catalog/useNewProduct';
import { useProductName } from '@/hooks/catalog/useProductName';

interface NewProductDialogProps {
  typedName: string;
  /** With the new product, or with a near match that was taken in its place. */
  onChoose: (productId: string) => void;
  onClose: () => void;
}

export function NewProductDialog({ typedName, onChoose, onClose }: NewProductDialogProps) {
  const { t } = useTranslation('catalog');
  const productName = useProductName();
  const { control, similar, exists, submit, submitting, message } = useNewProduct(typedName, onChoose);
  const categories = PRODUCT_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  const actions = (
    <FormActions
      onSubmit={submit}
      onCancel={onClose}
      submitLabel={t('add.submit')}
      busy={submitting}
      disabled={exists}
      error={message}
    />
  );
  return (
    <Dialog visible title={t('add.title')} onClose={onClose} footer={actions}>
      <TextField control={control} name="name" label={t('add.name')} hint={t('add.hint')} required />
      {similar.length > 0 && (
        <Stack gap="xs">
          <AppText variant="label" color={exists ? 'warning' : 'default'}>
            {t(exists ? 'add.exists' : 'add.similar')}
          </AppText>
          <ChipRow>
            {similar.slice(0, exists ? 1 : undefined).map(({ id }) => (
              <Chip key={id} label={productName(id)} onPress={() => onChoose(id)} />
            ))}
          </ChipRow>
        </Stack>
      )}
      <SelectField
        control={control}
        name="category"
        label={t('add.category')}
        options={categories}
        placeholder={t('add.chooseCategory')}
        required
      />
    </Dialog>
  );
}
