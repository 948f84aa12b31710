import type { OwnOffer } from '@fruit/domain/offers/schema';
import { DEFAULT_VALIDITY_DAYS } from '@fruit/domain/offers/status';
import { useTranslation } from 'react-i18next';
import { changeOffers, deleteOffer, type OfferEdit } from '@/services/own-offers';
import { confirm } from '@/stores/confirm';
import { showToast } from '@/stores/toast';
import { isPastValidity, standingOf, type OfferStanding } from '@/utils/own-offers';
import { useAction } from '../useAction';
import { rememberOwnOffers } from './useOwnOffers';

export const BULK_ACTIONS = ['renew', 'pause', 'resume'] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

const ACTIONS: Record<BulkAction, { suits: OfferStanding[]; edit: (offer: OwnOffer) => Omit<OfferEdit, 'id'> }> = {
  renew: { suits: ['live', 'expired', 'soldOut'], edit: () => ({ renew: true }) },
  pause: { suits: ['live', 'expired', 'soldOut'], edit: () => ({ status: 'paused' }) },
  resume: { suits: ['paused'], edit: (offer) => ({ status: 'live', renew: isPastValidity(offer, Date.now()) }) },
};

/** Those of the offers to which the action applies. */
export const suitedTo = (action: BulkAction, offers: OwnOffer[]): OwnOffer[] =>
  offers.filter((offer) => ACTIONS[action].suits.includes(standingOf(offer, Date.now())));

export function useOfferActions() {
  const { t } = useTranslation(['offers', 'common']);

  const change = useAction(
    ({ action, offers }: { action: BulkAction; offers: OwnOffer[] }) =>
      changeOffers(suitedTo(action, offers).map((offer) => ({ id: offer.id, ...ACTIONS[action].edit(offer) }))),
    (offers, { action }) => {
      rememberOwnOffers(offers);
      showToast(t(`done.${action}`, { count: offers.length, days: DEFAULT_VALIDITY_DAYS }));
    },
  );

  const removal = useAction(
    (offer: OwnOffer) => deleteOffer(offer.id),
    (_, offer) => {
      rememberOwnOffers([{ ...offer, status: 'deleted', version: Infinity }]);
      showToast(t('done.delete'));
    },
  );

  return {
    running: change.isPending ? change.variables.action : undefined,
    apply: (action: BulkAction, offers: OwnOffer[], onSuccess?: () => void) =>
      change.mutate({ action, offers }, { onSuccess }),
    async remove(offer: OwnOffer, name: string) {
      const question = {
        title: t('remove.title'),
        message: t('remove.message', { name }),
        confirmLabel: t('common:actions.delete'),
      };
      if (await confirm({ ...question, danger: true })) removal.mutate(offer);
    },
  };
}
