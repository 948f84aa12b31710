import type { OpenInvitation, SentInvitation } from '@fruit/domain/partners/invitations';
import { standingOf, type LinkStanding } from '@fruit/domain/partners/link-status';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSentInvitations, useWaiting } from './useInvitations';
import { refreshPartners } from './useLinks';

const TABS = ['active', 'incoming', 'sent', 'invited'] as const;
export type PartnerTab = (typeof TABS)[number];

export type PartnerItem =
  | { kind: 'link'; record: PartnerLink }
  | { kind: 'received'; record: OpenInvitation }
  | { kind: 'sent'; record: SentInvitation };

/** Opens on the tab in the address, else on what waits for an answer, and then stays put under the thumb. */
export function usePartnerTabs() {
  const params = useLocalSearchParams<{ tab?: string; invitation?: string }>();
  const { links, received, invitations } = useWaiting();
  const sent = useSentInvitations();
  const [showsFormer, setShowsFormer] = useState(false);

  const linksThatAre = (...standings: LinkStanding[]): PartnerItem[] =>
    (links.data ?? [])
      .filter((link) => standings.includes(standingOf(link, link.side)))
      .map((record) => ({ kind: 'link', record }));
  const lists: Record<PartnerTab, PartnerItem[]> = {
    active: linksThatAre('active'),
    incoming: [...invitations.map((record) => ({ kind: 'received', record }) as const), ...linksThatAre('incoming')],
    sent: linksThatAre('sent'),
    invited: (sent.data ?? []).map((record) => ({ kind: 'sent', record }) as const).reverse(),
  };

  const [opening, setOpening] = useState<{ tab: PartnerTab; missesInvitation: boolean }>();
  if (!opening && !links.isFetching && !received.isFetching) {
    const isThere = invitations.some(({ id }) => id === params.invitation);
    setOpening({
      tab: lists.incoming.length > 0 ? 'incoming' : 'active',
      missesInvitation: params.invitation !== undefined && received.isSuccess && !isThere,
    });
  }
  const tab =
    TABS.find((each) => each === params.tab) ?? opening?.tab ?? (lists.incoming.length > 0 ? 'incoming' : 'active');
  const former = tab === 'active' ? linksThatAre('declined', 'ended') : [];
  const queries = { active: [links], incoming: [links, received], sent: [links], invited: [sent] }[tab];

  return {
    tab,
    setTab: (chosen: PartnerTab) => router.setParams({ tab: chosen }),
    counts: TABS.map((name) => ({ name, count: lists[name].length })),
    items: showsFormer ? [...lists[tab], ...former] : lists[tab],
    former: { count: former.length, shown: showsFormer, show: setShowsFormer },
    missesInvitation: opening?.missesInvitation,
    isLastInvitation: invitations.length === 1,
    query: {
      isLoading: queries.some(({ isLoading }) => isLoading),
      error: queries.find(({ error }) => error)?.error,
      updatedAt: links.updatedAt,
      refetch: refreshPartners,
    },
  };
}
