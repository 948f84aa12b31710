import { totalOf } from '@fruit/domain/money';
import type { Offer, OfferDetail } from '@fruit/domain/offers/schema';
import { orderInput, type OrderInput } from '@fruit/domain/orders/input';
import { directOrderIssues, firstDeliveryDate } from '@fruit/domain/partners/delivery';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/kit/useNow';
import { useCanAct, useCompany } from '@/hooks/session';
import { useApiForm } from '@/hooks/useApiForm';
import { ApiError, failedWith, leavesOutcomeUnknown } from '@/services/api-error';
import { applyOrder } from '@/services/live-orders';
import { placeOrder } from '@/services/orders';
import { useOnline } from '@/stores/connection';
import { showToast } from '@/stores/toast';
import { issueText } from '@/utils/issues';
import { formatNumber } from '@/utils/numbers';
import { packagesIn, quantityIn, suggestedPackages, type QuantityUnit } from './order-quantity';
import { useLastQuantity } from './useLastQuantity';
import { useOrder } from './useOrder';
import { useSeenOffer } from './useSeenOffer';

export type OrderSheetState = ReturnType<typeof useOrderSheet>;

export interface SheetSource {
  offer: Offer;
  detail: OfferDetail | undefined;
  available: boolean;
  reloadOffer: () => unknown;
  /** The order that is being repeated. */
  fromOrderId?: string;
}

interface SheetValues {
  /** As typed, in the chosen unit. Null until the buyer departs from the suggestion, as is the date. */
  packages: string | null;
  deliveryDate: string | null;
  reference: string;
  note: string;
}

const UNTOUCHED: SheetValues = { packages: null, deliveryDate: null, reference: '', note: '' };

export function useOrderSheet({ offer, detail, available, reloadOffer, fromOrderId }: SheetSource) {
  const { t } = useTranslation('orders');
  const now = useNow();
  const online = useOnline();
  const mayOrder = useCanAct('buyer');
  const { timeZone } = useCompany();
  const previous = useOrder(fromOrderId);
  const last = useLastQuantity(offer);
  const { seen, hasChanged, acknowledge } = useSeenOffer(offer);
  const [stockAtOpening] = useState(offer.availablePackages);
  const [unit, setUnit] = useState<QuantityUnit>('package');
  // Until the server has answered it, this very request is all that may be sent: any other could be a second order.
  const [unanswered, setUnanswered] = useState<OrderInput>();

  const delivery = detail && {
    terms: detail.terms,
    now,
    buyerTimeZone: timeZone,
    supplierTimeZone: detail.supplierTimeZone,
  };

  // A quantity that appeared under the cursor would become the first digits of what is typed.
  const [hasTappedQuantity, setHasTappedQuantity] = useState(false);
  // Made once, so that neither the stock nor the clock changes what the buyer is about to confirm.
  const [suggested, setSuggested] = useState<{ packages: string; deliveryDate: string }>();
  if (!suggested && delivery && !last.isLoading && !previous.isLoading) {
    const usual = previous.data?.packages ?? last.packages;
    setSuggested({
      packages: hasTappedQuantity
        ? ''
        : String(suggestedPackages(usual, delivery.terms.minimumPackages, offer.availablePackages)),
      deliveryDate: firstDeliveryDate(delivery),
    });
  }

  const quantityOf = (values: SheetValues) => values.packages ?? suggested?.packages ?? '';
  const dateOf = (values: SheetValues) => values.deliveryDate ?? suggested?.deliveryDate ?? '';

  const form = useApiForm({
    schema: orderInput,
    defaultValues: UNTOUCHED,
    toInput: (values) =>
      unanswered ?? {
        offerId: offer.id,
        packages: packagesIn(quantityOf(values), unit, offer.packagesPerPallet) ?? quantityOf(values),
        deliveryDate: dateOf(values),
        termsTag: seen.termsTag,
        reference: values.reference.trim() || undefined,
        note: values.note.trim() || undefined,
      },
    numbers: ['packages'],
    fieldOfCode: { quantity_unavailable: 'packages' },
    leaveQuestion: (isSubmitting) =>
      isSubmitting || unanswered
        ? {
            title: t('sheet.leave.title'),
            message: t('sheet.leave.message'),
            confirmLabel: t('sheet.leave.confirm'),
            cancelLabel: t('sheet.leave.cancel'),
          }
        : undefined,
    submit: (input, { idempotencyKey }) =>
      placeOrder(input, idempotencyKey).catch((error: unknown) => {
        if (leavesOutcomeUnknown(error)) setUnanswered(input);
        else if (!failedWith(error, 'too_many_requests')) setUnanswered(undefined);
        throw error;
      }),
    onError(error) {
      if (error instanceof ApiError && [404, 409].includes(error.status)) void reloadOffer();
    },
    onSuccess(order) {
      applyOrder(order);
      showToast(t('done.placed', { number: order.number }));
    },
    leave: (order) => router.replace(`/orders/${order.id}`),
  });

  const values = form.form.watch();
  const quantityField = form.field('packages');
  const dateField = form.field('deliveryDate');
  const deliveryDate = dateOf(values);
  const packages = packagesIn(quantityOf(values), unit, offer.packagesPerPallet);
  const isWhole = packages !== undefined && packages > 0 && Number.isInteger(packages);
  // An order on its way takes its own packages out of the stock that it would be checked against.
  const isSent = unanswered !== undefined || form.submitting;
  const shownOffer = isSent && hasChanged ? seen : offer;
  const issues = delivery && !isSent ? directOrderIssues({ packages: packages ?? 0, deliveryDate }, delivery) : {};

  function findQuantityProblem(): string | undefined {
    if (isSent || packages === undefined || packages <= 0) return undefined;
    if (!isWhole) return t('sheet.wholePackages', { packages: formatNumber(packages, 3) });
    if (packages <= offer.availablePackages) return issues.packages && issueText(issues.packages);
    return packages <= stockAtOpening
      ? issueText({ code: 'quantity_unavailable' })
      : t('sheet.overStock', { count: offer.availablePackages });
  }
  const quantityProblem = findQuantityProblem();
  const dateProblem = deliveryDate && issues.deliveryDate ? issueText(issues.deliveryDate) : undefined;
  const isComplete = suggested !== undefined && detail?.termsTag === seen.termsTag;
  const isOrderable = available && isComplete && !hasChanged && !quantityProblem && !dateProblem;

  return {
    offer: shownOffer,
    delivery,
    previous: previous.data,
    change: hasChanged && !isSent ? { seen, acknowledge } : undefined,
    isGone: !available && !isSent,
    isUnanswered: unanswered !== undefined,
    isLocked: isSent,
    mayOrder,
    quantity: {
      value: quantityOf(values),
      onChange: quantityField.onChange,
      onFocus: () => setHasTappedQuantity(true),
      error: quantityProblem ?? quantityField.error,
      unit,
      packages: isWhole ? packages : undefined,
      setUnit(next: QuantityUnit) {
        if (next === unit) return;
        quantityField.onChange(String(quantityIn(next, packages ?? 1, offer.packagesPerPallet)));
        setUnit(next);
      },
    },
    date: { value: deliveryDate, onChange: dateField.onChange, error: dateProblem ?? dateField.error },
    total: isWhole ? totalOf(packages, shownOffer.pricePerPackage) : undefined,
    control: form.control,
    message: form.message,
    submitting: form.submitting,
    canSubmit: online && mayOrder && (unanswered !== undefined || isOrderable),
    submit: form.submit,
  };
}
