import type { Offer } from '@fruit/domain/offers/schema';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useNow } from '@/hooks/kit/useNow';
import type { RowTexts } from '@/hooks/market/useRowTexts';
import { useCountries } from '@/hooks/useCountries';
import { makeStyles } from '@/styles/theme';
import { formatRelative } from '@/utils/dates';
import { formatNumber, formatWeight } from '@/utils/numbers';
import { OfferPrice, PriceMove } from './OfferPrice';

interface OfferFactsProps {
  offer: Offer;
  texts: RowTexts;
  foreign: boolean;
  /** It has left the market, and keeps its row until the list may move. */
  gone: boolean;
}

export const dotted = (...parts: (string | null | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

const STALE_PRICE_MS = 48 * 3_600_000;

function useFactTexts({ offer, texts, gone }: OfferFactsProps) {
  const now = useNow();
  // Many suppliers already write the weight into the packaging: "Box 4 kg".
  const namesWeight = /\d\s*kg/i.test(offer.packaging);
  return {
    grade: dotted(offer.caliber, offer.qualityClass && texts.qualityClass(offer.qualityClass)),
    pack: namesWeight ? offer.packaging : `${offer.packaging} ${formatWeight(offer.netWeightKg)}`.trim(),
    stock: gone ? texts.gone : texts.left(offer.availablePackages),
    organic: offer.organic && (
      <AppText variant="caption" weight="semibold" color="success">
        {texts.organic}
      </AppText>
    ),
    move: offer.previousPricePerPackage !== null && <PriceMove offer={offer} />,
    age: (
      <AppText variant="caption" color={now - Date.parse(offer.pricedAt) > STALE_PRICE_MS ? 'warning' : 'secondary'}>
        {formatRelative(offer.pricedAt)}
      </AppText>
    ),
  };
}

/** Three short lines, for a phone. What may be long comes last in its line, where it is cut first. */
export function OfferLines(props: OfferFactsProps) {
  const { offer, texts, foreign, gone } = props;
  const styles = useStyles();
  const { grade, pack, stock, organic, move, age } = useFactTexts(props);
  return (
    <>
      <View style={styles.line}>
        <AppText variant="label" numberOfLines={1} style={styles.shrinking}>
          {offer.supplierName}
        </AppText>
        <AppText variant="caption" color="secondary" style={styles.spacer}>
          {offer.incoterm}
        </AppText>
        <OfferPrice offer={offer} foreign={foreign} texts={texts} />
      </View>
      <View style={styles.line}>
        {organic}
        <AppText variant="caption" numberOfLines={1} grow>
          {dotted(offer.origin, grade, offer.variety)}
        </AppText>
        {move}
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color={gone ? 'danger' : 'secondary'} numberOfLines={1} grow>
          {dotted(stock, !gone && pack)}
        </AppText>
        {age}
      </View>
    </>
  );
}

/** The same facts in aligned columns, where there is room. */
export function OfferColumns(props: OfferFactsProps) {
  const { offer, texts, foreign, gone } = props;
  const styles = useStyles();
  const { countryName } = useCountries();
  const { grade, pack, stock, organic, move, age } = useFactTexts(props);
  const cell = (top: string, bottom: string | null) => (
    <>
      <AppText variant="small" numberOfLines={1}>
        {top}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {bottom}
      </AppText>
    </>
  );
  return (
    <View style={styles.columns}>
      <View style={styles.broad}>
        <AppText variant="label" numberOfLines={1}>
          {offer.supplierName}
        </AppText>
        <View style={styles.line}>
          {organic}
          <AppText variant="caption" color="secondary" numberOfLines={1} grow>
            {offer.incoterm}
          </AppText>
        </View>
      </View>
      <View style={styles.broad}>{cell(dotted(offer.variety, countryName(offer.origin)), grade)}</View>
      <View style={styles.narrow}>
        {cell(pack, `${formatNumber(offer.packagesPerPallet)}/${texts.unit('pallet')}`)}
      </View>
      <AppText variant="small" color={gone ? 'danger' : 'default'} align="right" figures style={styles.stock}>
        {stock}
      </AppText>
      <View style={styles.price}>
        <OfferPrice offer={offer} foreign={foreign} texts={texts} />
        <View style={styles.line}>
          {move}
          {age}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  shrinking: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  broad: { flex: 3 },
  narrow: { flex: 2 },
  stock: { width: 88 },
  price: { minWidth: 152, alignItems: 'flex-end' },
}));
