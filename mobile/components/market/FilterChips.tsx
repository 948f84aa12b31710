import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFilterNames, type ChoiceFilter } from '@/hooks/market/useFilterChoices';
import { setFilters } from '@/stores/market/filters';
import type { MarketFilters } from '@/stores/market/matching';

export function FilterChips({ filters: { organic, ...choices } }: { filters: MarketFilters }) {
  const { t } = useTranslation('market');
  const names = useFilterNames();
  const active = (Object.keys(choices) as ChoiceFilter[]).filter((filter) => choices[filter] !== '');
  return (
    <ChipRow>
      {active.map((filter) => (
        <Chip key={filter} label={names[filter](choices[filter])} onRemove={() => setFilters({ [filter]: '' })} />
      ))}
      {organic && <Chip label={t('fields.organic')} onRemove={() => setFilters({ organic: false })} />}
    </ChipRow>
  );
}
