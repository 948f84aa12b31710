import { offerInput, type OfferChanges, type OfferInput } from '@fruit/domain/offers/input';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, leavesOutcomeUnknown } from '@/services/api-error';
import { changeOffer, createOffer } from '@/services/own-offers';
import { showToast } from '@/stores/toast';
import {
  blankOfferValues,
  changedFields,
  duplicateValues,
  OFFER_NUMBER_FIELDS,
  offerValues,
  stockText,
  toOfferInput,
} from '@/utils/offer-form';
import { standingOf } from '@/utils/own-offers';
import { goBack } from '@/utils/routes';
import { useCompany } from '../session';
import { useApiForm } from '../useApiForm';
import { rememberOwnOffers } from './useOwnOffers';

export interface OfferFormSource {
  /** The offer that is being edited, as it is now. */
  offer?: OwnOffer;
  /** The offer of which a new one starts as a copy. */
  original?: OwnOffer;
}

export function useOfferForm({ offer, original }: OfferFormSource) {
  const { t } = useTranslation('offers');
  const { currency } = useCompany();
  const [defaultValues] = useState(() =>
    offer ? offerValues(offer) : original ? duplicateValues(original) : blankOfferValues(currency),
  );
  const [isExpired] = useState(() => offer !== undefined && standingOf(offer, Date.now()) === 'expired');
  /** The offer as the form shows it to have been, against which changes are found. */
  const opened = useRef(offer);
  const perhapsSaved = useRef<OfferChanges>({});
  const savingAs = useRef<'draft' | 'live'>('live');

  function send(input: OfferInput, idempotencyKey: string): Promise<OwnOffer> {
    if (!opened.current) return createOffer(input, idempotencyKey);
    const changes = changedFields(input, opened.current, perhapsSaved.current);
    const renews = input.validUntil === undefined || (isExpired && changes.validUntil === undefined);
    return changeOffer(opened.current.id, renews ? { ...changes, renew: true } : changes).catch((error: unknown) => {
      if (leavesOutcomeUnknown(error)) Object.assign(perhapsSaved.current, changes);
      throw error;
    });
  }

  const apiForm = useApiForm({
    schema: offerInput,
    defaultValues,
    numbers: OFFER_NUMBER_FIELDS,
    blankNumber: null,
    toInput: (values) => toOfferInput(values, savingAs.current),
    fieldOfCode: { sku_taken: 'sku', stock_changed: 'availablePackages' },
    createsOnce: true,
    submit: (input, { idempotencyKey }) => send(input, idempotencyKey),
    onSuccess: (saved) => {
      rememberOwnOffers([saved]);
      const isNewlyLive = saved.status === 'live' && opened.current?.status !== 'live';
      if (saved.expired) showToast(t('done.saveExpired'), 'danger');
      else showToast(t(saved.status === 'draft' ? 'done.draft' : isNewlyLive ? 'done.publish' : 'done.save'));
    },
    leave: goBack,
    onError: (error) => {
      // The message tells the new stock, so saving again is a decision taken on it.
      if (!(error instanceof ApiError) || error.code !== 'stock_changed' || !opened.current) return;
      opened.current = { ...opened.current, availablePackages: Number(error.params.available) };
    },
  });

  // The stock on screen follows orders until it is typed over.
  const { form } = apiForm;
  useEffect(() => {
    const shown = opened.current;
    if (!offer || !shown || offer.availablePackages === shown.availablePackages) return;
    if (form.getValues('availablePackages') !== stockText(shown)) return;
    opened.current = { ...shown, availablePackages: offer.availablePackages };
    form.resetField('availablePackages', { defaultValue: stockText(offer) });
  }, [form, offer]);

  const saveAs = (status: 'draft' | 'live') => () => {
    savingAs.current = status;
    void apiForm.submit();
  };
  return { ...apiForm, isExpired, save: saveAs('live'), saveDraft: saveAs('draft') };
}
