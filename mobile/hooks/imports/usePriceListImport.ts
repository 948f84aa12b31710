import { MAX_IMPORT_BYTES } from '@fruit/domain/imports/columns';
import type { ImportResult } from '@fruit/domain/imports/schema';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, errorMessage } from '@/services/api-error';
import type { PickedFile } from '@/services/files/types';
import { importPriceList, pickPriceList } from '@/services/price-lists';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/routes';
import { refetchOwnOffers } from '../offers/useOwnOffers';

export interface ImportPreview {
  file: PickedFile;
  restock: boolean;
  result: ImportResult;
}

export function usePriceListImport() {
  const { t } = useTranslation('imports');
  const [preview, setPreview] = useState<ImportPreview>();
  const [failure, setFailure] = useState<string>();
  const reportFailure = {
    onMutate: () => setFailure(undefined),
    onError: (error: unknown) => setFailure(errorMessage(error)),
  };

  const checking = useMutation({
    ...reportFailure,
    mutationFn: async ({ file, restock }: Omit<ImportPreview, 'result'>) => {
      if ((file.size ?? 0) > MAX_IMPORT_BYTES) throw new ApiError({ code: 'import_file_too_large' });
      return { file, restock, result: await importPriceList(file, { dryRun: true, restock }) };
    },
    onSuccess: (checked) => setPreview(checked),
  });

  const writing = useMutation({
    ...reportFailure,
    mutationFn: ({ file, restock, result }: ImportPreview) =>
      importPriceList(file, { restock, skipInvalid: result.errors.length > 0 }),
    onSuccess: (result, agreed) => {
      if (!result.written) {
        setPreview({ ...agreed, result });
        return setFailure(t('changedSincePreview'));
      }
      void refetchOwnOffers();
      showToast(t('done', { created: result.created, updated: result.updated, unchanged: result.unchanged }));
    },
  });

  return {
    preview,
    failure,
    isChecking: checking.isPending,
    isWriting: writing.isPending,
    async choose() {
      const file = await pickPriceList();
      if (!file) return;
      setPreview(undefined);
      checking.mutate({ file, restock: false });
    },
    setRestock: (restock: boolean) => preview && checking.mutate({ file: preview.file, restock }),
    // A callback given to `mutate` does not run once the screen has been left.
    apply: () => preview && writing.mutate(preview, { onSuccess: ({ written }) => written && goBack() }),
  };
}

export type PriceListImport = ReturnType<typeof usePriceListImport>;
