import { searchProducts } from '@fruit/domain/catalog/search';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SearchDialog } from '@/components/dialogs/SearchDialog';
import { useBoundField, type BoundFieldProps } from '@/components/form/bound-field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PickerBox } from '@/components/form/PickerBox';
import { Button } from '@/components/ui/Button';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useCanAct } from '@/hooks/session';
import { currentLanguage } from '@/locales/i18n';
import { errorMessage } from '@/services/api-error';
import { refreshCatalog, useCatalog } from '@/stores/catalog';
import { NewProductDialog } from './NewProductDialog';
import { ProductIcon } from './ProductIcon';

/** Its value is a product's id, or `''`. A member who may sell can add a product that is missing. */
export function ProductField<Values extends FieldValues, Output>(props: BoundFieldProps<Values, Output>) {
  const { t } = useTranslation('catalog');
  const { field, invalid, frame } = useBoundField(props);
  const productName = useProductName();
  const { products, error } = useCatalog();
  const mayAdd = useCanAct('supplier');
  const [isSearching, setSearching] = useState(false);
  const [nameToAdd, setNameToAdd] = useState<string>();
  const productId: string = field.value ?? '';

  const search = (query: string) =>
    searchProducts(products, query, currentLanguage()).map(({ id, name, names }) => ({
      value: id,
      label: productName(id),
      detail: [...new Set([name, names.fr, names.es])].filter((other) => other !== productName(id)).join(' · '),
      leading: <ProductIcon productId={id} />,
    }));

  const addButton = (query: string) => (
    <Button
      variant="outline"
      icon="add"
      label={t('add.open')}
      onPress={() => {
        setSearching(false);
        setNameToAdd(query.trim());
      }}
    />
  );

  return (
    <FieldFrame {...frame} error={products.length === 0 && error ? errorMessage(error) : frame.error}>
      <PickerBox
        label={frame.label}
        text={productId ? productName(productId) : undefined}
        leading={productId ? <ProductIcon productId={productId} /> : undefined}
        placeholder={t('choose')}
        invalid={invalid}
        disabled={props.disabled}
        onPress={() => {
          void refreshCatalog();
          setSearching(true);
        }}
        onClear={frame.required ? undefined : () => field.onChange('')}
      />
      <SearchDialog
        visible={isSearching}
        title={frame.label}
        placeholder={t('search')}
        options={search}
        selected={productId}
        onSelect={field.onChange}
        onClose={() => setSearching(false)}
        footer={mayAdd ? addButton : undefined}
      />
      {nameToAdd !== undefined && (
        <NewProductDialog
          typedName={nameToAdd}
          onChoose={(id) => {
            field.onChange(id);
            setNameToAdd(undefined);
          }}
          onClose={() => setNameToAdd(undefined)}
        />
      )}
    </FieldFrame>
  );
}
