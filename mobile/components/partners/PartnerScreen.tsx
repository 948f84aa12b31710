import { otherSide } from '@fruit/domain/accounts/roles';
import type { PartnerLink } from '@fruit/domain/partners/links';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { ValueRow } from '@/components/data/ValueRow';
import { MenuRow } from '@/components/layout/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SupplierCardSection } from '@/components/supplier-cards/SupplierCardSection';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useRefresh } from '@/hooks/kit/useRefresh';
import { refreshPartners, useLinkWith } from '@/hooks/partners/useLinks';
import { useSideParam } from '@/hooks/partners/useSideParam';
import { useCanAct, useIsAdmin, useSide } from '@/hooks/session';
import { refreshCards } from '@/hooks/supplier-cards/useSupplierCards';
import { EditButton } from './EditButton';
import { LinkButtons } from './LinkButtons';
import { LinkCard } from './LinkCard';
import { TermsRows } from './TermsRows';
import { TradeSection } from './TradeSection';
import { WithLink } from './WithLink';
import { formatAdjustment } from './adjustment';
import { openPartner, openTerms } from './paths';

export function PartnerScreen({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation('partners');
  const side = useSideParam('side', useSide());
  const query = useLinkWith(partnerId, side);
  const reverse = useLinkWith(partnerId, otherSide(side)).data;
  const title = t(`partnerAs.${otherSide(side)}`);
  return (
    <WithLink title={title} query={query}>
      {(link) => (
        <Screen title={title} actions={refreshButton} banner={<OfflineBanner updatedAt={query.updatedAt} />}>
          <PartnerDetails link={link} />
          {reverse?.status === 'active' && (
            <MenuRow
              icon="swap-horiz"
              label={t(`page.otherSide.${side}`)}
              onPress={() => openPartner(partnerId, reverse.side)}
            />
          )}
          <EndLink link={link} />
        </Screen>
      )}
    </WithLink>
  );
}

function PartnerDetails({ link }: { link: PartnerLink }) {
  const { t } = useTranslation('partners');
  const setsTerms = useCanAct('supplier') && link.side === 'supplier';
  const hasTraded = link.linkedAt !== null;
  const percent = link.priceAdjustmentPercent;
  const editTerms = <EditButton label={t('termsForm.open')} onPress={() => openTerms(link.partner.id)} />;
  return (
    <>
      <LinkCard link={link} isHeading />
      {hasTraded && link.side === 'buyer' && <SupplierCardSection supplierId={link.partner.id} />}
      {hasTraded && <TradeSection link={link} />}
      <Section title={t('terms.title')} action={setsTerms && editTerms}>
        {percent !== undefined && (
          <ValueRow
            label={t('terms.prices')}
            value={percent === 0 ? t('list.listPrices') : t('terms.adjusted', { percent: formatAdjustment(percent) })}
          />
        )}
        <TermsRows terms={link.terms} timeZone={link.supplierTimeZone} />
      </Section>
    </>
  );
}

function EndLink({ link }: { link: PartnerLink }) {
  return useIsAdmin() && link.status === 'active' ? (
    <Row>
      <LinkButtons link={link} />
    </Row>
  ) : null;
}

/** On a phone too, since this screen is no list that can be pulled. */
function RefreshPartner() {
  const { t } = useTranslation('kit');
  const { refreshing, refresh } = useRefresh(() => Promise.all([refreshPartners(), refreshCards()]));
  return <IconButton icon="refresh" label={t('refresh')} busy={refreshing} onPress={refresh} />;
}

const refreshButton = <RefreshPartner />;
