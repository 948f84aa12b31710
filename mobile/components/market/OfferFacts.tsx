import type { Offer } from '@fruit/domain/offers/schema';
import { PlainBox } from '@/components/ui/PlainBox';
import { PlainLine, PlainText } from '@/components/ui/PlainText';
import type { RowView } from '@/hooks/market/useRowView';
import { useCountries } from '@/hooks/useCountries';
import { makeStyles } from '@/styles/theme';
import { formatRelative } from '@/utils/dates';
import { formatNumber, formatWeight } from '@/utils/numbers';
import { OfferPrice, PriceMove } from './OfferPrice';

interface OfferFactsProps {
  offer: Offer;
  view: RowView;
  /** It has left the market, and keeps its row until the list may move. */
  gone: boolean;
}

export const dotted = (...parts: (string | null | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

const STALE_PRICE_MS = 48 * 3_600_000;

function factTexts({ offer, view: { texts, now }, gone }: OfferFactsProps) {
  // Many suppliers already write the weight into the packaging: "Box 4 kg".
  const namesWeight = /\d\s*kg/i.test(offer.packaging);
  return {
    grade: dotted(offer.caliber, offer.qualityClass && texts.qualityClass(offer.qualityClass)),
    pack: namesWeight ? offer.packaging : `${offer.packaging} ${formatWeight(offer.netWeightKg)}`.trim(),
    stock: gone ? texts.gone : texts.left(offer.availablePackages),
    organic: offer.organic && (
      <PlainText variant="caption" weight="semibold" color="success">
        {texts.organic}
      </PlainText>
    ),
    move: offer.previousPricePerPackage !== null && <PriceMove offer={offer} />,
    age: (
      <PlainText variant="caption" color={now - Date.parse(offer.pricedAt) > STALE_PRICE_MS ? 'warning' : 'secondary'}>
        {formatRelative(offer.pricedAt)}
      </PlainText>
    ),
  };
}

/** Three short lines, for a phone. What may be long comes last in its line, where it is cut first. */
export function OfferLines(props: OfferFactsProps) {
  const { offer, view, gone } = props;
  const { grade, pack, stock, organic, move, age } = factTexts(props);
  return (
    <>
      <PlainLine>
        <PlainText variant="label" fit="shrink">
          {offer.supplierName}
        </PlainText>
        <PlainText variant="caption" color="secondary" fit="grow">
          {offer.incoterm}
        </PlainText>
        <OfferPrice offer={offer} view={view} />
      </PlainLine>
      <PlainLine>
        {organic}
        <PlainText variant="caption" fit="fill">
          {dotted(offer.origin, grade, offer.variety)}
        </PlainText>
        {move}
      </PlainLine>
      <PlainLine>
        <PlainText variant="caption" color={gone ? 'danger' : 'secondary'} fit="fill">
          {dotted(stock, !gone && pack)}
        </PlainText>
        {age}
      </PlainLine>
    </>
  );
}

/** The same facts in aligned columns, where there is room. */
export function OfferColumns(props: OfferFactsProps) {
  const { offer, view, gone } = props;
  const styles = useStyles();
  const { countryName } = useCountries();
  const { grade, pack, stock, organic, move, age } = factTexts(props);
  const cell = (top: string, bottom: string | null) => (
    <>
      <PlainText variant="small" fit="shrink">
        {top}
      </PlainText>
      <PlainText variant="caption" color="secondary" fit="shrink">
        {bottom}
      </PlainText>
    </>
  );
  return (
    <PlainBox style={styles.columns}>
      <PlainBox style={styles.broad}>
        <PlainText variant="label" fit="shrink">
          {offer.supplierName}
        </PlainText>
        <PlainLine>
          {organic}
          <PlainText variant="caption" color="secondary" fit="fill">
            {offer.incoterm}
          </PlainText>
        </PlainLine>
      </PlainBox>
      <PlainBox style={styles.broad}>{cell(countryName(offer.origin), dotted(grade, offer.variety))}</PlainBox>
      <PlainBox style={styles.narrow}>
        {cell(pack, `${formatNumber(offer.packagesPerPallet)}/${view.texts.unit('pallet')}`)}
      </PlainBox>
      <PlainBox style={styles.stock}>
        <PlainText variant="small" color={gone ? 'danger' : 'default'} figures>
          {stock}
        </PlainText>
      </PlainBox>
      <PlainBox style={styles.price}>
        <OfferPrice offer={offer} view={view} />
        <PlainLine>
          {move}
          {age}
        </PlainLine>
      </PlainBox>
    </PlainBox>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  broad: { flex: 3 },
  narrow: { flex: 2 },
  stock: { minWidth: 80, alignItems: 'flex-end' },
  price: { minWidth: 144, alignItems: 'flex-end' },
}));
