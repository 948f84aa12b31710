import type { Side } from '@fruit/domain/accounts/roles';
import { firstPrices, type OpenInvitation, type SentInvitation } from '@fruit/domain/partners/invitations';
import { standingOf } from '@fruit/domain/partners/link-status';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import {
  acceptInvitation,
  declineInvitation,
  fetchOpenInvitations,
  fetchSentInvitations,
  resendInvitation,
  revokeInvitation,
} from '@/services/partners';
import { showToast } from '@/stores/toast';
import { HOME_OF, startOverAt } from '@/utils/routes';
import { PARTNERS, refreshPartners, rememberLink, useLinks } from './useLinks';

const SENT = [PARTNERS, 'invitations', 'sent'];
const RECEIVED = [PARTNERS, 'invitations', 'received'];

export function useSentInvitations() {
  useInvalidateOn('company:updated', SENT);
  return useQuery({ queryKey: SENT, queryFn: fetchSentInvitations });
}

/** The requests and invitations that wait for this company's answer. */
export function useWaiting() {
  const links = useLinks();
  useInvalidateOn('company:updated', RECEIVED);
  useInvalidateOn('link:updated', RECEIVED);
  const received = useQuery({ queryKey: RECEIVED, queryFn: fetchOpenInvitations });
  const requests = (links.data ?? []).filter((link) => standingOf(link, link.side) === 'incoming');
  const isLinked = ({ as, company }: OpenInvitation) =>
    links.data?.some((link) => link.status === 'active' && link.side === as && link.partner.id === company.id);
  const invitations = (received.data ?? []).filter((invitation) => !isLinked(invitation));
  return { links, received, requests, invitations };
}

/** Those who have yet to answer this company, which stands on `side`, and the tab of Partners that lists them. */
export function useAwaited(side: Side) {
  const asked = (useLinks().data ?? []).filter((link) => link.side === side && standingOf(link, side) === 'sent');
  const invited = (useSentInvitations().data ?? []).filter(({ as, status }) => as !== side && status === 'pending');
  return {
    names: [...asked.map(({ partner }) => partner.name), ...invited.map(({ email }) => email)],
    tab: asked.length > invited.length ? 'sent' : 'invited',
  };
}

export function useSentInvitationActions({ id, email }: SentInvitation) {
  const { t } = useTranslation('partners');
  const announce = (message: string) => () => {
    showToast(message);
    return refreshPartners();
  };
  return {
    resend: useAction(() => resendInvitation(id), announce(t('invitation.resent', { email }))),
    revoke: useAction(() => revokeInvitation(id), announce(t('invitation.revoked', { email }))),
  };
}

/** Accepting the last invitation leads to the side on which the company was invited. */
function useWelcome({ as, company }: OpenInvitation, isLast: boolean) {
  const { t } = useTranslation('partners');
  return (link: PartnerLink) => {
    rememberLink(link);
    showToast(t('link.done.active', { name: company.name }));
    if (isLast) startOverAt(HOME_OF[as]);
  };
}

/** Accepts with a percentage, so that the customer never sees the list prices. */
export const usePricedAcceptance = (invitation: OpenInvitation, isLast: boolean) =>
  useApiForm({
    schema: firstPrices,
    defaultValues: { priceAdjustmentPercent: '' },
    numbers: ['priceAdjustmentPercent'],
    submit: (prices) => acceptInvitation(invitation.id, prices),
    onSuccess: useWelcome(invitation, isLast),
  });

export function useInvitationAnswers(invitation: OpenInvitation, isLast: boolean) {
  const { t } = useTranslation('partners');
  const { id, company } = invitation;
  return {
    accept: useAction(() => acceptInvitation(id), useWelcome(invitation, isLast)),
    decline: useAction(
      () => declineInvitation(id),
      () => {
        showToast(t('link.done.declined', { name: company.name }));
        return refreshPartners();
      },
    ),
  };
}
