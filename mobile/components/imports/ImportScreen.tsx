import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { FormActions } from '@/components/form/FormActions';
import { Screen } from '@/components/layout/Screen';
import { usePriceListImport } from '@/hooks/imports/usePriceListImport';
import { useOnline } from '@/stores/connection';
import { goodRowCount } from '@/utils/import-preview';
import { ImportStart } from './ImportStart';
import { PreviewList } from './PreviewList';

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const online = useOnline();
  const importing = usePriceListImport();
  const { preview } = importing;
  if (!preview) {
    return (
      <Screen title={t('title')} banner={<OfflineBanner />}>
        <ImportStart importing={importing} />
      </Screen>
    );
  }
  const count = goodRowCount(preview.result);
  const actions = (
    <FormActions
      onSubmit={importing.apply}
      submitLabel={t(preview.result.errors.length > 0 ? 'applyGood' : 'apply', { count })}
      busy={importing.isWriting}
      disabled={!online || importing.isChecking}
      error={importing.failure}
    />
  );
  return (
    <Screen
      title={t('previewTitle')}
      scroll={false}
      width="narrow"
      banner={<OfflineBanner />}
      footer={count > 0 && actions}
    >
      <PreviewList preview={preview} importing={importing} />
    </Screen>
  );
}
