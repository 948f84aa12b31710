import type { Side } from '@fruit/domain/accounts/roles';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { compareKeys, fold } from '@fruit/domain/text';
import { useMemo } from 'react';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { useOfflineQuery } from '@/hooks/useOfflineQuery';
import { fetchLinks } from '@/services/partners';
import { queryClient } from '@/services/query-client';

/** Leads the key of every query about partners. */
export const PARTNERS = 'partners';
const LINKS = [PARTNERS, 'links'];

const byName = (links: PartnerLink[]) =>
  links
    .map((link) => ({ link, key: fold(link.partner.name) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ link }) => link);

/** All the company's links on both sides, by the partner's name. Kept current, and readable offline. */
export function useLinks() {
  useInvalidateOn('link:updated', LINKS);
  return useOfflineQuery({
    name: 'partner-links',
    queryKey: LINKS,
    queryFn: ({ signal }) => fetchLinks(signal).then(byName),
  });
}

/** The active links in which the company stands on `side`: `buyer` gives its suppliers. */
export function useActivePartners(side: Side) {
  const query = useLinks();
  const data = useMemo(
    () => query.data?.filter((link) => link.side === side && link.status === 'active'),
    [query.data, side],
  );
  return { ...query, data };
}

/** The link with one company, whatever its status; null when there is none. */
export function useLinkWith(partnerId: string | undefined, side: Side) {
  const query = useLinks();
  const link = query.data?.find((each) => each.side === side && each.partner.id === partnerId);
  const isStillLooking = query.data === undefined || query.isFetching;
  return { ...query, data: link ?? (isStillLooking ? undefined : null) };
}

export const refreshPartners = () => queryClient.invalidateQueries({ queryKey: [PARTNERS] });

/** Shows the answer to a change at once, without waiting for the lists to be read again. */
export function rememberLink(link: PartnerLink): void {
  queryClient.setQueryData<PartnerLink[]>(
    LINKS,
    (links) => links && byName([...links.filter(({ id }) => id !== link.id), link]),
  );
  void refreshPartners();
}
