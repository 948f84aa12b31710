import type { Side } from '@fruit/domain/accounts/roles';
import type { PartnerLink } from '@fruit/domain/partners/links';
import type { SupplierCard } from '@fruit/domain/supplier-cards/schema';
import { fold, matchesWords, searchWords } from '@fruit/domain/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { Screen } from '@/components/layout/Screen';
import { ContactRow } from '@/components/supplier-cards/ContactRow';
import { Badge } from '@/components/ui/Badge';
import { IconRow } from '@/components/ui/IconRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { useHasLinkNews } from '@/hooks/activity/useUnread';
import { useActivePartners } from '@/hooks/partners/useLinks';
import { useCompany, useIsAdmin } from '@/hooks/session';
import { useSupplierCards } from '@/hooks/supplier-cards/useSupplierCards';
import { formatUnitPrice } from '@/utils/numbers';
import { AwaitedPartners } from './AwaitedPartners';
import { CompanyCard } from './CompanyCard';
import { TermsSummary } from './TermsRows';
import { WaitingPartners } from './WaitingPartners';
import { formatAdjustment } from './adjustment';
import { openPartner } from './paths';

/** The Suppliers tab of a buyer, and the Customers tab of a supplier. */
export function PartnerList({ side }: { side: Side }) {
  const { t } = useTranslation(['partners', 'common']);
  const isAdmin = useIsAdmin();
  const links = useActivePartners(side);
  const cards = useSupplierCards();
  const [search, setSearch] = useState('');

  const words = searchWords(search);
  const cardOf = ({ partner }: PartnerLink) =>
    side === 'buyer' ? cards.data?.find(({ id }) => id === partner.id) : undefined;
  const items = links.data?.filter((link) => {
    const contacts = cardOf(link)?.contacts.map(({ name }) => name) ?? [];
    return matchesWords(fold([link.partner.name, link.partner.city, ...contacts].join(' ')), words);
  });
  const add = isAdmin ? { label: t(`list.${side}.add`), onPress: () => router.push('/partners') } : undefined;
  const hasAny = Boolean(links.data?.length);

  return (
    <Screen
      scroll={false}
      title={t(`common:tabs.${side === 'buyer' ? 'suppliers' : 'customers'}`)}
      banner={<WaitingPartners />}
    >
      <DataList
        grid
        query={{ ...links, refetch: () => Promise.all([links.refetch(), cards.refetch()]) }}
        items={items}
        keyOf={({ id }) => id}
        renderItem={(link) => <PartnerCard link={link} card={cardOf(link)} />}
        header={
          <>
            {hasAny && <SearchBox value={search} onChange={setSearch} placeholder={t('list.search')} />}
            <AwaitedPartners side={side} />
          </>
        }
        add={hasAny ? add : undefined}
        empty={
          hasAny
            ? { icon: 'search-off', title: t('list.noMatch'), message: t('list.noMatchHint') }
            : {
                icon: 'handshake',
                title: t(`list.${side}.empty`),
                message: t(isAdmin ? `list.${side}.emptyHint` : 'adminsOnly'),
                action: add,
              }
        }
      />
    </Screen>
  );
}

function PartnerCard({ link, card }: { link: PartnerLink; card?: SupplierCard }) {
  const { t } = useTranslation(['supplierCards', 'partners']);
  const { currency } = useCompany();
  const [contact] = card?.contacts ?? [];
  const target = card?.strategy.targetPricePerKg;
  const percent = link.priceAdjustmentPercent;
  const adjustment = percent ? <Badge tone="accent" icon="sell" label={formatAdjustment(percent)} /> : undefined;
  const hasNews = useHasLinkNews(link.side, link.partner.id);
  return (
    <CompanyCard
      company={link.partner}
      badge={hasNews ? <Badge tone="info" icon="notifications" label={t('partners:list.news')} /> : adjustment}
      onPress={() => openPartner(link.partner.id, link.side)}
      footer={contact && <ContactRow contact={contact} brief />}
    >
      <TermsSummary terms={link.terms} />
      {target ? (
        <IconRow icon="flag" text={`${t('targetPricePerKg')} ${formatUnitPrice(target, currency, 'kg')}`} />
      ) : null}
    </CompanyCard>
  );
}
