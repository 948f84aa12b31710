import type { Offer } from '@fruit/domain/offers/schema';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useCanOrder } from '@/hooks/market/useCanOrder';
import { useJustChanged, useLiveOffer } from '@/hooks/market/useLiveOffer';
import { useRowTexts } from '@/hooks/market/useRowTexts';
import { useCompany } from '@/hooks/session';
import { makeStyles } from '@/styles/theme';
import { openOffer, openOrderSheet } from './links';
import { OfferColumns, OfferLines } from './OfferFacts';

interface OfferRowProps {
  /** The offer as it was when the list was laid out. The row shows its live state. */
  listed: Offer;
  /** Columns, for a tablet or desktop. */
  wide: boolean;
  best?: boolean;
  children?: ReactNode;
}

export const OfferRow = memo(function OfferRow({ listed, wide, best, children }: OfferRowProps) {
  const texts = useRowTexts();
  const styles = useStyles();
  const live = useLiveOffer(listed.id);
  const changed = useJustChanged(listed.id);
  const canOrder = useCanOrder();
  const offer = live ?? listed;
  const facts = { offer, texts, gone: !live, foreign: offer.currency !== useCompany().currency };
  const order = { disabled: !canOrder || !live, onPress: () => openOrderSheet(offer.id) };
  const orderLabel = texts.orderFrom(offer.supplierName);
  return (
    <View testID="offer-row" style={[styles.row, best && styles.best, changed && styles.changed]}>
      <Touchable onPress={() => openOffer(offer.id)} style={styles.facts}>
        {wide ? <OfferColumns {...facts} /> : <OfferLines {...facts} />}
        {children}
      </Touchable>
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
        <IconButton icon="add-shopping-cart" tone="accent" label={orderLabel} {...order} />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  best: { backgroundColor: colors.accentTint, boxShadow: `inset 4px 0 0 ${colors.accent}` },
  changed: { backgroundColor: colors.changed },
  facts: { flex: 1, paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: 6 },
  wideOrder: { minWidth: 112, margin: space.sm, marginLeft: space.md },
}));
