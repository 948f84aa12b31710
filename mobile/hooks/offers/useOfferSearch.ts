import { spellingsOf } from '@fruit/domain/catalog/names';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { compareKeys, fold, matchesWords, searchWords } from '@fruit/domain/text';
import { useDeferredValue, useMemo, useState } from 'react';
import { useProductName } from '../catalog/useProductName';
import { useProducts } from '../catalog/useProducts';

/** The offers that match the search, by product. No price or status is in the order, so a change moves no row. */
export function useOfferSearch(offers: OwnOffer[] | undefined) {
  const [search, setSearch] = useState('');
  const wanted = useDeferredValue(search);
  const products = useProducts();
  const productName = useProductName();

  const index = useMemo(() => {
    const spellings = new Map(
      [...products.values()].map((product) => [product.id, fold(spellingsOf(product).join(' '))]),
    );
    return (offers ?? [])
      .map((offer) => {
        const details = fold([offer.variety, offer.caliber, offer.packaging, offer.origin, offer.sku].join(' '));
        const order = `${fold(productName(offer.productId))}\0${details}\0${offer.id}`;
        return { offer, order, text: `${spellings.get(offer.productId) ?? ''} ${details}` };
      })
      .sort((a, b) => compareKeys(a.order, b.order));
  }, [offers, products, productName]);

  const found = useMemo(() => {
    const words = searchWords(wanted);
    return index.filter(({ text }) => matchesWords(text, words)).map(({ offer }) => offer);
  }, [index, wanted]);

  return { search, setSearch, found };
}
