import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DataList } from '@/components/data/DataList';
import { FormActions } from '@/components/form/FormActions';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SearchBox } from '@/components/ui/SearchBox';
import { Row, Stack } from '@/components/ui/Stack';
import { useGridFocus } from '@/hooks/offers/useGridFocus';
import { useQuickEdit } from '@/hooks/offers/useQuickEdit';
import { useOnline } from '@/stores/connection';
import { makeStyles } from '@/styles/theme';
import { GRID_COLUMNS } from '@/utils/quick-edit';
import { GRID_WIDTHS } from './GridCell';
import { GridRow } from './GridRow';

/** Enough rows ahead that Enter always finds the next one drawn. */
const DRAW_DISTANCE = 600;

function SaveBar({ grid, save, saving, failure }: ReturnType<typeof useQuickEdit>) {
  const { t } = useTranslation(['offers', 'common']);
  const online = useOnline();
  const count = useStore(grid.store, ({ drafts }) => drafts.size);
  return (
    <FormActions
      onSubmit={save}
      cancelLabel={t('common:actions.close')}
      submitLabel={count === 0 ? t('common:actions.save') : t('grid.save', { count })}
      busy={saving}
      disabled={count === 0 || !online}
      error={failure}
    />
  );
}

export function QuickEdit() {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const state = useQuickEdit();
  const { listRef, startRef, endRef, focus } = useGridFocus();
  const empty = state.search ? 'noMatch' : 'grid.empty';
  return (
    <Screen title={t('grid.title')} scroll={false} width="narrow" footer={<SaveBar {...state} />}>
      <Stack gap="sm" style={styles.top}>
        {state.refusedCount === undefined ? (
          <SearchBox value={state.search} onChange={state.setSearch} placeholder={t('search')} />
        ) : (
          <Notice
            tone="danger"
            message={t('grid.refused', { count: state.refusedCount })}
            action={{ label: t('grid.showAll'), onPress: state.showAll }}
          />
        )}
        <Row align="flex-end">
          <AppText variant="caption" color="secondary" grow>
            {t('grid.hint')}
          </AppText>
          {GRID_COLUMNS.map((column) => (
            <AppText
              key={column}
              variant="caption"
              weight="semibold"
              align="right"
              style={{ width: GRID_WIDTHS[column] }}
            >
              {t(`grid.column.${column}`)}
            </AppText>
          ))}
        </Row>
      </Stack>
      <View ref={startRef} tabIndex={-1} />
      <DataList
        flush
        hideRefreshButton
        query={state.query}
        items={state.shown}
        subject={state.search}
        keyOf={({ id }) => id}
        renderItem={(offer) => <GridRow offer={offer} grid={state.grid} focus={focus} />}
        empty={{ icon: 'sell', title: t(`${empty}.title`), message: t(`${empty}.message`) }}
        listProps={{ ref: listRef, drawDistance: DRAW_DISTANCE }}
      />
      <View ref={endRef} tabIndex={-1} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.border },
}));
