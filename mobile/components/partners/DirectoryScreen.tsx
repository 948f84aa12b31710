import type { DirectoryEntry } from '@fruit/domain/partners/directory';
import { standingOf } from '@fruit/domain/partners/link-status';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import { SearchSelect } from '@/components/form/SearchSelect';
import { Select } from '@/components/form/Select';
import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { FilterPanel } from '@/components/ui/FilterPanel';
import { Icon } from '@/components/ui/Icon';
import { SearchBox } from '@/components/ui/SearchBox';
import { Row } from '@/components/ui/Stack';
import { useCompanyChoices } from '@/hooks/company/useCompanyChoices';
import { useDirectory } from '@/hooks/partners/useDirectory';
import { useCompany, useIsAdmin, useSide } from '@/hooks/session';
import { useCountries } from '@/hooks/useCountries';
import { CompanyCard } from './CompanyCard';
import { LinkBadge } from './LinkBadge';
import { openPartner, openRequest, WAYS } from './paths';

export function DirectoryScreen() {
  const { t } = useTranslation('partners');
  const { query, isSearching, typed, type, filters, filterCount, filter, clearFilters } = useDirectory();
  const { types } = useCompanyChoices();
  const { countryOptions } = useCountries();
  const invite = useIsAdmin() ? { ...WAYS.invite, label: t('ways.invite') } : undefined;
  const any = t('directory.any');

  const header = (
    <FilterPanel
      activeCount={filterCount}
      onClear={clearFilters}
      beside={<SearchBox grow autoFocus value={typed} onChange={type} placeholder={t('directory.search')} />}
    >
      <Select
        label={t('directory.type')}
        options={[{ value: '', label: any }, ...types]}
        value={filters.type}
        onChange={(chosen) => filter({ type: chosen })}
      />
      <SearchSelect
        label={t('directory.country')}
        placeholder={any}
        options={countryOptions}
        value={filters.country}
        onChange={(country) => filter({ country })}
      />
    </FilterPanel>
  );
  return (
    <Screen scroll={false} title={t('ways.find')}>
      <DataList
        grid
        hideRefreshButton
        query={query}
        items={query.items}
        keyOf={({ id }) => id}
        renderItem={(entry) => <DirectoryCard entry={entry} />}
        header={header}
        empty={
          isSearching
            ? { icon: 'search-off', title: t('directory.none'), message: t('directory.noneHint'), action: invite }
            : { icon: 'travel-explore', title: t('directory.start'), message: t('directory.startHint') }
        }
      />
    </Screen>
  );
}

function DirectoryCard({ entry }: { entry: DirectoryEntry }) {
  const { t } = useTranslation('partners');
  const side = useSide();
  const isOwn = useCompany().id === entry.id;
  if (isOwn) return <CompanyCard company={entry} showVat badge={<Badge label={t('directory.own')} />} />;
  const underWay =
    entry.links.find((link) => standingOf(link, link.side) === 'incoming') ??
    entry.links.find((link) => link.side === side && (link.status === 'active' || link.status === 'requested'));
  return (
    <CompanyCard
      company={entry}
      showVat
      badge={<Icon name={underWay ? 'chevron-right' : 'add-link'} size={24} />}
      onPress={() => (underWay ? openPartner(entry.id, underWay.side) : openRequest(entry.id, side))}
    >
      {entry.links.length > 0 && (
        <Row wrap>
          {entry.links.map((link) => (
            <LinkBadge key={link.id} link={link} full />
          ))}
        </Row>
      )}
    </CompanyCard>
  );
}
