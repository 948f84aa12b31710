import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCell } from '@/components/data/ListCell';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Stack } from '@/components/ui/Stack';
import type { ImportPreview, PriceListImport } from '@/hooks/imports/usePriceListImport';
import { makeStyles } from '@/styles/theme';
import { previewGroups } from '@/utils/import-preview';
import { formatNumber } from '@/utils/numbers';
import { ChangeCard } from './ChangeCard';
import { ErrorCard } from './ErrorCard';
import { PreviewSummary } from './PreviewSummary';

export function PreviewList({ preview, importing }: { preview: ImportPreview; importing: PriceListImport }) {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const groups = useMemo(() => previewGroups(preview.result), [preview]);
  const [chosen, setChosen] = useState<string>();
  const current = groups.find(({ name }) => name === chosen) ?? groups[0];
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={current?.lines ?? []}
      keyExtractor={({ key }) => key}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Stack gap="xs">
          <PreviewSummary preview={preview} importing={importing} />
          <ChipRow>
            {groups.map(({ name, lines }) => (
              <Chip
                key={name}
                label={`${t(`groups.${name}`)} ${formatNumber(lines.length)}`}
                selected={name === current?.name}
                onPress={() => setChosen(name)}
              />
            ))}
          </ChipRow>
        </Stack>
      }
      renderItem={({ item }) => (
        <View style={styles.line}>
          {'error' in item ? (
            <ErrorCard error={item.error} />
          ) : (
            <ChangeCard change={item.change} restock={preview.restock} />
          )}
        </View>
      )}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { paddingVertical: space.xs },
}));
