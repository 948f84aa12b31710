import { PRODUCT_CATEGORIES } from '@fruit/domain/catalog/categories';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/dialogs/FormDialog';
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
  const form = useNewProduct(typedName, onChoose);
  const { control, similar, exists } = form;
  const categories = PRODUCT_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <FormDialog title={t('add.title')} form={form} submitLabel={t('add.submit')} disabled={exists} onClose={onClose}>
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
    </FormDialog>
  );
}
