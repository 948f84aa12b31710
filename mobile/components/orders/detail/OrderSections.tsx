import type { CompanyIdentity } from '@fruit/domain/accounts/company';
import { weekdayOf } from '@fruit/domain/dates';
import { figuresOf } from '@fruit/domain/orders/history-figures';
import type { OfferSnapshot, Order } from '@fruit/domain/orders/schema';
import { PRICE_UNITS } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { Section } from '@/components/layout/Section';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { useCountries } from '@/hooks/useCountries';
import { currentLanguage } from '@/locales/i18n';
import { percentOver } from '@/stores/market/figures';
import { formatDate, formatDateTime, formatWeekday } from '@/utils/dates';
import { formatMoney, formatNumber, formatPercent, formatUnitPrice, formatWeight } from '@/utils/numbers';
import { palletsText } from '../order-texts';

/** Ordered against accepted, once the buyer has said what arrived. */
export function ReceptionSection({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'common']);
  if (order.acceptedPackages === null) return null;
  const { packages, shortfall, amount } = figuresOf(order);
  const money = (value: number) => formatMoney(value, order.currency);
  const count = (number: number) => t('common:packages', { count: number });
  return (
    <Section title={t('detail.reception')} gap="xs" testID="order-reception">
      <ValueRow label={t('detail.ordered')} value={dotted(count(order.packages), money(order.total))} />
      <ValueRow label={t('detail.accepted')} value={count(packages)} />
      {shortfall > 0 && (
        <>
          <ValueRow
            label={t('detail.shortfall')}
            color="danger"
            value={dotted(count(shortfall), money(order.total - amount))}
          />
          <ValueRow label={t('detail.reason')} value={order.history.at(-1)?.note} />
        </>
      )}
      <ValueRow strong label={t('finalTotal')} value={money(amount)} />
    </Section>
  );
}

export function OrderSection({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'common']);
  const { packages, shortfall, pallets, netWeightKg } = figuresOf(order);
  const { deliveryDate } = order;
  return (
    <Section title={t('detail.order')} gap="xs">
      <ValueRow label={t('detail.number')} value={order.number} />
      <ValueRow
        label={t('deliveryDate')}
        value={`${formatWeekday(weekdayOf(deliveryDate))} ${formatDate(deliveryDate)}`}
      />
      <ValueRow
        label={t(shortfall > 0 ? 'detail.acceptedQuantity' : 'quantity')}
        value={dotted(t('common:packages', { count: packages }), pallets !== null && palletsText(pallets))}
      />
      <ValueRow label={t('detail.weight')} value={netWeightKg === null ? null : formatWeight(netWeightKg)} />
      <ValueRow label={t('detail.source')} value={t(`source.${order.source}`)} />
      <ValueRow label={t('detail.reference')} value={order.reference} />
      <ValueRow label={t('detail.note')} value={order.note} />
    </Section>
  );
}

export function PriceSection({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'common']);
  const { prices } = figuresOf(order);
  const { currency, pricePerPackage: agreed } = order;
  const offered = order.offerSnapshot.pricePerPackage;
  const change = agreed === offered ? '' : ` (${formatPercent(percentOver(agreed, offered), { signed: true })})`;
  return (
    <Section title={t('detail.price')} gap="xs" testID="order-prices">
      {order.source === 'negotiation' && (
        <>
          <ValueRow
            label={t('detail.offeredPrice')}
            color="secondary"
            value={formatUnitPrice(offered, currency, 'package')}
          />
          <ValueRow label={t('detail.agreedPrice')} value={formatUnitPrice(agreed, currency, 'package') + change} />
        </>
      )}
      {PRICE_UNITS.map((unit) => {
        const price = prices[unit];
        return (
          price !== null && (
            <ValueRow key={unit} label={t(`common:perUnit.${unit}`)} value={formatMoney(price, currency)} />
          )
        );
      })}
    </Section>
  );
}

/** The market's own words for these would read as if they were the order's, or today's. */
const RELABELLED = ['netWeight', 'available', 'validUntil'] as const;

export function GoodsSection({ snapshot }: { snapshot: OfferSnapshot }) {
  const { t } = useTranslation(['market', 'orders', 'common']);
  const { countryName } = useCountries();
  const { origin, netWeightKg, packagesPerPallet, availablePackages, validUntil } = snapshot;
  const facts = {
    productId: snapshot.productNames[currentLanguage()],
    variety: snapshot.variety,
    origin: origin && countryName(origin),
    caliber: snapshot.caliber,
    qualityClass: snapshot.qualityClass,
    organic: snapshot.id && t(snapshot.organic ? 'detail.yes' : 'detail.no'),
    packaging: snapshot.packaging,
    netWeight: netWeightKg && formatWeight(netWeightKg),
    packagesPerPallet: packagesPerPallet && formatNumber(packagesPerPallet),
    sku: snapshot.sku,
    available: availablePackages === null ? null : t('common:packages', { count: availablePackages }),
    validUntil: validUntil && formatDateTime(validUntil),
  };
  function labelOf(name: keyof typeof facts) {
    const own = RELABELLED.find((each) => each === name);
    return own ? t(`orders:detail.${own}`) : t(`fields.${name}`);
  }
  return (
    <Section title={t('orders:detail.goods')} gap="xs" testID="order-snapshot">
      {(Object.keys(facts) as (keyof typeof facts)[]).map((name) => (
        <ValueRow key={name} label={labelOf(name)} value={facts[name]} />
      ))}
      <ValueRow label={t('orders:detail.bidNote')} value={snapshot.bidNote} />
    </Section>
  );
}

export function PartySection({ title, company }: { title: string; company: CompanyIdentity }) {
  const { t } = useTranslation(['orders', 'common']);
  const { countryName } = useCountries();
  const lines = [
    t(`common:companyTypes.${company.type}`),
    company.address,
    [company.city, countryName(company.country)].filter(Boolean).join(', '),
    company.vatNumber && t('detail.vatNumber', { number: company.vatNumber }),
  ];
  return (
    <Section title={title} gap="none">
      <AppText variant="strong" selectable>
        {company.name}
      </AppText>
      <AppText variant="small" color="secondary" selectable>
        {lines.filter(Boolean).join('\n')}
      </AppText>
    </Section>
  );
}
