import type { Offer } from '@fruit/domain/offers/schema';
import { memo, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PlainBox, PlainButton } from '@/components/ui/PlainBox';
import { useJustChanged, useLiveOffer } from '@/hooks/market/useLiveOffer';
import type { RowView } from '@/hooks/market/useRowView';
import { makeStyles } from '@/styles/theme';
import { openOffer, openOrderSheet } from './links';
import { OfferColumns, OfferLines } from './OfferFacts';

interface OfferRowProps {
  /** The offer as it was when the list was laid out. The row shows its live state. */
  listed: Offer;
  view: RowView;
  best?: boolean;
  children?: ReactNode;
}

export const OfferRow = memo(function OfferRow({ listed, view, best, children }: OfferRowProps) {
  const { texts, wide, canOrder } = view;
  const styles = useStyles();
  const live = useLiveOffer(listed.id);
  const changed = useJustChanged(listed.id);
  const offer = live ?? listed;
  const facts = { offer, view, gone: !live };
  const order = { disabled: !canOrder || !live, onPress: () => openOrderSheet(offer.id) };
  const orderLabel = texts.orderFrom(offer.supplierName);
  return (
    <PlainBox testID="offer-row" style={[styles.row, best && styles.best, changed && styles.changed]}>
      <PlainButton onPress={() => openOffer(offer.id)} style={styles.facts}>
        {wide ? <OfferColumns {...facts} /> : <OfferLines {...facts} />}
        {children}
      </PlainButton>
      {wide ? (
        <Button
          compact
          variant="outline"
          label={texts.order}
          accessibilityLabel={orderLabel}
          style={styles.wideOrder}
          {...order}
        />
      ) : (
        <PlainButton label={orderLabel} style={styles.order} {...order}>
          <PlainBox style={styles.disc}>
            <Icon name="add-shopping-cart" />
          </PlainBox>
        </PlainButton>
      )}
    </PlainBox>
  );
});

const useStyles = makeStyles(({ colors, space, sizes, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  best: { backgroundColor: colors.accentTint, boxShadow: `inset 4px 0 0 ${colors.accent}` },
  changed: { backgroundColor: colors.changed },
  facts: { flex: 1, paddingLeft: space.lg, paddingRight: space.xs, paddingBlock: 6 },
  disc: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.tones.accent.tint },
  order: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  wideOrder: { minWidth: 112, margin: space.sm, marginLeft: space.md },
}));
