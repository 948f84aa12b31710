import * as field from '@fruit/domain/fields';
import { isPriceJump, percentMove } from '@fruit/domain/imports/price-jump';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { pricePerKg } from '@fruit/domain/units';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FieldNote } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { useNow } from '@/hooks/kit/useNow';
import type { GridFocus } from '@/hooks/offers/useGridFocus';
import { useOfferLabels } from '@/hooks/offers/useOfferLabels';
import type { GridDrafts } from '@/stores/quick-edit';
import { makeStyles } from '@/styles/theme';
import { issueText } from '@/utils/issues';
import { formatAmount, formatPercent, formatUnitPrice, toInputText, typedNumber } from '@/utils/numbers';
import { standingOf } from '@/utils/own-offers';
import { GRID_COLUMNS } from '@/utils/quick-edit';
import { GridCell } from './GridCell';

interface GridRowProps {
  offer: OwnOffer;
  grid: GridDrafts;
  focus: GridFocus;
}

export const GridRow = memo(function GridRow({ offer, grid, focus }: GridRowProps) {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  const { titleOf, detailsOf } = useOfferLabels();
  const draft = useStore(grid.store, ({ drafts }) => drafts.get(offer.id));
  const now = useNow();
  const standing = standingOf(offer, now);
  const name = [titleOf(offer), offer.caliber].join(' ').trim();

  const before = offer.pricePerPackage ?? 0;
  const price = field.price.safeParse(typedNumber(draft?.pricePerPackage ?? '')).data ?? before;
  const perKg = formatUnitPrice(pricePerKg(price, offer.netWeightKg ?? 1), offer.currency, 'kg');
  const move =
    price === before
      ? ''
      : t('grid.was', {
          price: formatAmount(before),
          move: formatPercent(percentMove(before, price), { signed: true }),
        });
  const note =
    standing === 'live' ? '' : standing === 'expired' && draft ? t('grid.willRenew') : t(`standing.${standing}`);
  const warns = isPriceJump(before, price);

  return (
    <Stack gap="xs" testID="grid-row" style={styles.row}>
      <Row>
        <Stack gap="none" grow>
          <AppText variant="label" numberOfLines={2}>
            {titleOf(offer)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {detailsOf(offer)}
          </AppText>
          <AppText
            variant="caption"
            color={warns ? 'warning' : 'secondary'}
            weight={warns ? 'bold' : 'regular'}
            figures
          >
            {[perKg, move, note].filter(Boolean).join(' · ')}
          </AppText>
        </Stack>
        {GRID_COLUMNS.map((column) => (
          <GridCell
            // A recycled row must not keep the focus, or typing would go to another offer.
            key={`${offer.id} ${column}`}
            offerId={offer.id}
            column={column}
            label={t(`grid.cell.${column}`, { name })}
            current={toInputText(offer[column], column === 'pricePerPackage' ? 2 : 0)}
            typed={draft?.[column] ?? ''}
            invalid={draft?.issues?.[column] !== undefined}
            focus={focus}
            onType={(text) => grid.type(offer, column, text)}
          />
        ))}
      </Row>
      {GRID_COLUMNS.map((column) => {
        const issue = draft?.issues?.[column];
        return issue && <FieldNote key={column} error={issueText(issue)} />;
      })}
    </Stack>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderBottomWidth: 1, borderColor: colors.border },
}));
