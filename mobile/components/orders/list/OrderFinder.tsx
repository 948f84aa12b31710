import { daysOfMonth, daysOfPeriod, earlierMonths, PERIODS } from '@fruit/domain/orders/history-periods';
import { statusesIn } from '@fruit/domain/orders/history-rules';
import type { OrderStatus } from '@fruit/domain/orders/status';
import { useTranslation } from 'react-i18next';
import { MomentInput } from '@/components/form/MomentInput';
import { SearchSelect } from '@/components/form/SearchSelect';
import { Select } from '@/components/form/Select';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterPanel } from '@/components/ui/FilterPanel';
import { SearchBox } from '@/components/ui/SearchBox';
import { Row, Stack } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useOrderChoices } from '@/hooks/orders/useOrderChoices';
import type { OrderFilterState } from '@/hooks/orders/useOrderFilters';
import { useToday } from '@/hooks/orders/useToday';
import { useLinkWith } from '@/hooks/partners/useLinks';
import { formatDate } from '@/utils/dates';
import { monthTitle } from '../order-texts';

type FinderProps = { state: OrderFilterState };

const ANY_DATE = { from: undefined, to: undefined };

function FilterFields({ state: { filters, narrowing, narrow } }: FinderProps) {
  const { t } = useTranslation('orders');
  const { partners, products } = useOrderChoices(filters.side);
  const statuses = statusesIn({ tab: filters.tab }).map((value) => ({ value, label: t(`status.${value}`) }));
  const isBackwards = Boolean(filters.from && filters.to && filters.to < filters.from);
  return (
    <>
      <Row align="flex-start">
        <MomentInput grow label={t('filter.from')} value={narrowing.from} onChange={(from) => narrow({ from })} />
        <MomentInput
          grow
          label={t('filter.to')}
          value={narrowing.to}
          min={filters.from}
          error={isBackwards ? t('filter.backwards') : undefined}
          onChange={(to) => narrow({ to })}
        />
      </Row>
      <SearchSelect
        label={t(`partner.${filters.side}`)}
        placeholder={t('filter.all')}
        options={partners}
        value={filters.partnerId}
        onChange={(partnerId) => narrow({ partnerId })}
      />
      <SearchSelect
        label={t('filter.product')}
        placeholder={t('filter.all')}
        options={products}
        value={filters.productId}
        onChange={(productId) => narrow({ productId })}
      />
      <Select<OrderStatus | ''>
        label={t('filter.status')}
        options={[{ value: '', label: t('filter.all') }, ...statuses]}
        value={filters.status}
        onChange={(status) => narrow({ status: status || undefined })}
      />
    </>
  );
}

function PartnerChip({ state: { filters, narrow }, partnerId }: FinderProps & { partnerId: string }) {
  const { t } = useTranslation('orders');
  const name = useLinkWith(partnerId, filters.side).data?.partner.name;
  return <Chip label={name ?? t(`partner.${filters.side}`)} onRemove={() => narrow({ partnerId: undefined })} />;
}

/** The filters that are set, each of which a tap removes, and then the usual periods. */
function FilterChips({ state }: FinderProps) {
  const { t } = useTranslation('orders');
  const productName = useProductName();
  const today = useToday();
  const { tab, from, to, partnerId, productId, status } = state.filters;
  const periods = [
    ...PERIODS.map((period) => ({ label: t(`period.${period}`), days: daysOfPeriod(period, today) })),
    ...earlierMonths(today).map((month) => ({ label: monthTitle(month), days: daysOfMonth(month) })),
  ];
  const chosen = periods.find(({ days }) => days.from === from && days.to === to);
  const presets = tab === 'finished' ? periods.filter((period) => period !== chosen) : [];
  const hasPeriod = Boolean(from || to);
  if (presets.length === 0 && !hasPeriod && !partnerId && !productId && !status) return null;
  return (
    <ChipRow scroll key={[from, to, partnerId, productId, status].join()}>
      {hasPeriod && (
        <Chip
          label={chosen?.label ?? [from, to].map((day) => (day ? formatDate(day) : '…')).join(' – ')}
          onRemove={() => state.narrow(ANY_DATE)}
        />
      )}
      {partnerId ? <PartnerChip state={state} partnerId={partnerId} /> : null}
      {productId ? (
        <Chip label={productName(productId)} onRemove={() => state.narrow({ productId: undefined })} />
      ) : null}
      {status && <Chip label={t(`status.${status}`)} onRemove={() => state.narrow({ status: undefined })} />}
      {presets.map(({ label, days }) => (
        <Chip key={label} label={label} onPress={() => state.narrow(days)} />
      ))}
    </ChipRow>
  );
}

export function OrderFinder({ state }: FinderProps) {
  const { t } = useTranslation('orders');
  const { from, to, partnerId, productId, status } = state.filters;
  return (
    <Stack gap="xs">
      <FilterPanel
        activeCount={[from || to, partnerId, productId, status].filter(Boolean).length}
        onClear={state.clear}
        beside={<SearchBox grow value={state.typed} onChange={state.search} placeholder={t('search')} />}
      >
        <FilterFields state={state} />
      </FilterPanel>
      <FilterChips state={state} />
    </Stack>
  );
}
