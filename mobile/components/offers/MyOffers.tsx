import type { OwnOffer } from '@fruit/domain/offers/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataList } from '@/components/data/DataList';
import type { EmptyStateProps } from '@/components/data/EmptyState';
import { Button } from '@/components/ui/Button';
import { useMyOffers } from '@/hooks/offers/useMyOffers';
import { useOfferActions } from '@/hooks/offers/useOfferActions';
import { useCanAct } from '@/hooks/session';
import { MyOffersToolbar } from './MyOffersToolbar';
import { OfferActionsDialog } from './OfferActionsDialog';
import { OwnOfferRow } from './OwnOfferRow';
import { SelectionBar } from './SelectionBar';

export function MyOffers() {
  const { t } = useTranslation('offers');
  const { query, now, shown, filter, selection } = useMyOffers();
  const actions = useOfferActions();
  const mayEdit = useCanAct('supplier');
  const [openedId, setOpenedId] = useState<string>();
  const opened = query.data?.find(({ id }) => id === openedId);
  const hasOffers = Boolean(query.data?.length);
  const create = () => router.push('/offers/new');

  const noOffers: EmptyStateProps = {
    icon: 'sell',
    title: t('empty.title'),
    message: t('empty.message'),
    action: { label: t('empty.create'), onPress: create },
    children: (
      <Button
        variant="text"
        icon="upload-file"
        label={t('empty.import')}
        onPress={() => router.push('/offers/import')}
      />
    ),
  };
  const noMatch: EmptyStateProps = { icon: 'search-off', title: t('noMatch.title'), message: t('noMatch.message') };

  const renderOffer = (offer: OwnOffer) =>
    selection.ids ? (
      <OwnOfferRow
        offer={offer}
        now={now}
        selected={selection.ids.has(offer.id)}
        onPress={() => selection.toggle(offer.id)}
      />
    ) : (
      <OwnOfferRow
        offer={offer}
        now={now}
        onPress={() => router.push(`/offers/edit/${offer.id}`)}
        onMore={mayEdit ? () => setOpenedId(offer.id) : undefined}
      />
    );

  return (
    <>
      <DataList
        grid
        testID="my-offers"
        query={query}
        items={shown}
        keyOf={({ id }) => id}
        renderItem={renderOffer}
        header={hasOffers && <MyOffersToolbar filter={filter} selection={selection} mayEdit={mayEdit} />}
        empty={hasOffers ? noMatch : noOffers}
        add={mayEdit && !selection.ids ? { label: t('form.newTitle'), onPress: create } : undefined}
      />
      {selection.ids && <SelectionBar selection={selection} shown={shown} />}
      {opened && <OfferActionsDialog offer={opened} actions={actions} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
