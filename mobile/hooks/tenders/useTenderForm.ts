import { tenderInputAt } from '@fruit/domain/tenders/input';
import type { Tender } from '@fruit/domain/tenders/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/hooks/session';
import { useApiForm } from '@/hooks/useApiForm';
import { changeTender, createTender } from '@/services/tenders';
import { showToast } from '@/stores/toast';
import { toInputText } from '@/utils/numbers';
import { refreshTenders, showTender } from './tender-cache';

export interface TenderStart {
  draft?: Tender;
  productId?: string;
}

const startingValues = ({ draft, productId }: TenderStart) => ({
  productId: draft?.productId ?? productId ?? '',
  caliber: draft?.caliber ?? '',
  packaging: draft?.packaging ?? '',
  packages: toInputText(draft?.packages),
  netWeightKg: toInputText(draft?.netWeightKg),
  deliveryFrom: draft?.deliveryFrom ?? '',
  deliveryTo: draft?.deliveryTo ?? '',
  deadline: draft?.deadline ?? '',
  targetPrice: toInputText(draft?.targetPrice, 2),
  invitedSupplierIds: draft?.invitedSupplierIds ?? [],
  status: 'open' as 'draft' | 'open',
});

export function useTenderForm(start: TenderStart) {
  const { t } = useTranslation('tenders');
  const { timeZone } = useCompany();
  const { draft } = start;
  // A colleague may launch or cancel the draft meanwhile, and a launch may succeed while its answer is lost.
  const isEditable = draft === undefined || draft.status === 'draft';
  const { submit, submitting, ...rest } = useApiForm({
    schema: tenderInputAt(() => ({ now: Date.now(), timeZone })),
    defaultValues: startingValues(start),
    numbers: ['packages', 'netWeightKg', 'targetPrice'],
    blankNumber: null,
    createsOnce: true,
    askBeforeLeaving: isEditable,
    submit: (input, { idempotencyKey }) =>
      draft ? changeTender(draft.id, input) : createTender(input, idempotencyKey),
    onSuccess: (tender) => {
      showTender(tender);
      showToast(t(tender.status === 'draft' ? 'draftSaved' : 'launched'));
    },
    leave: (tender) => router.dismissTo(`/tenders/${tender.id}`),
    onError: refreshTenders,
  });

  function saveAs(status: 'draft' | 'open') {
    rest.form.setValue('status', status);
    return submit();
  }

  return { ...rest, isEditable, saveAs, savingAs: submitting ? rest.form.getValues('status') : undefined };
}
