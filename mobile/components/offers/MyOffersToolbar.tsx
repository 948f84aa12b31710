import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Row, Stack } from '@/components/ui/Stack';
import type { MyOffersState } from '@/hooks/offers/useMyOffers';
import { formatNumber } from '@/utils/numbers';

export function MyOffersToolbar({
  filter,
  selection,
  mayEdit,
}: Pick<MyOffersState, 'filter' | 'selection'> & { mayEdit: boolean }) {
  const { t } = useTranslation('offers');
  const counted = (label: string, count: number) => `${label} ${formatNumber(count)}`;
  return (
    <Stack gap="sm">
      {mayEdit && (
        <Row align="stretch">
          <Button
            compact
            flex={1}
            icon="bolt"
            label={t('grid.title')}
            onPress={() => router.push('/offers/quick-edit')}
          />
          <Button
            compact
            flex={1}
            variant="outline"
            icon="upload-file"
            label={t('import')}
            onPress={() => router.push('/offers/import')}
          />
        </Row>
      )}
      <Row gap="xs">
        <SearchBox grow value={filter.search} onChange={filter.setSearch} placeholder={t('search')} />
        {mayEdit && (
          <IconButton
            icon="checklist"
            label={t('selection.start')}
            expanded={selection.ids !== undefined}
            onPress={selection.ids ? selection.stop : selection.start}
          />
        )}
      </Row>
      <ChipRow scroll>
        <Chip
          label={counted(t('all'), filter.total)}
          selected={filter.standing === undefined}
          onPress={() => filter.setStanding(undefined)}
        />
        {filter.counts.map(({ name, count }) => (
          <Chip
            key={name}
            label={counted(t(`standing.${name}`), count)}
            selected={filter.standing === name}
            onPress={() => filter.setStanding(filter.standing === name ? undefined : name)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
