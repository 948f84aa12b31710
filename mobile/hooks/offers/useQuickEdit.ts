import { isPriceJump, PRICE_JUMP_PERCENT } from '@fruit/domain/imports/price-jump';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ApiError, errorMessage } from '@/services/api-error';
import { changeOffers } from '@/services/own-offers';
import { confirm } from '@/stores/confirm';
import { createGridDrafts } from '@/stores/quick-edit';
import { showToast } from '@/stores/toast';
import { standingOf } from '@/utils/own-offers';
import { issuesByOffer, readDraft, type RowDraft } from '@/utils/quick-edit';
import { useLeaveGuard } from '../useLeaveGuard';
import { useOfferLabels } from './useOfferLabels';
import { useOfferSearch } from './useOfferSearch';
import { refetchOwnOffers, rememberOwnOffers, useOwnOffers } from './useOwnOffers';

const NAMED_JUMPS = 5;

const jumps = ({ pricePerPackage: before }: OwnOffer, after?: number | null) =>
  !!before && !!after && isPriceJump(before, after);

export function useQuickEdit() {
  const { t } = useTranslation(['offers', 'common']);
  const { titleOf } = useOfferLabels();
  const query = useOwnOffers();
  const published = useMemo(() => query.data?.filter(({ status }) => status !== 'draft'), [query.data]);
  const { search, setSearch, found } = useOfferSearch(published);
  const [grid] = useState(createGridDrafts);
  /** After a refused save the grid shows these rows alone, which may otherwise be far apart. */
  const [refusedIds, setRefusedIds] = useState<ReadonlySet<string>>();
  const [failure, setFailure] = useState<string>();
  const [saving, setSaving] = useState(false);
  useLeaveGuard(useStore(grid.store, ({ drafts }) => drafts.size > 0));

  function refuse(issues: Map<string, RowDraft['issues']>) {
    grid.mark(issues);
    setSearch('');
    setRefusedIds(new Set(issues.keys()));
  }

  const confirmJumps = (offers: OwnOffer[]) =>
    confirm({
      title: t('grid.jumpsTitle'),
      message: t('grid.jumps', {
        count: offers.length,
        percent: PRICE_JUMP_PERCENT,
        names: offers.slice(0, NAMED_JUMPS).map(titleOf).join(', ') + (offers.length > NAMED_JUMPS ? '…' : ''),
      }),
      confirmLabel: t('common:actions.save'),
      cancelLabel: t('common:discard.cancel'),
    });

  async function save() {
    setFailure(undefined);
    const { drafts } = grid.store.getState();
    const rows = (published ?? []).flatMap((offer) => {
      const draft = drafts.get(offer.id);
      return draft ? { offer, ...readDraft(draft, offer) } : [];
    });
    const invalid = rows.filter(({ issues }) => Object.keys(issues).length > 0);
    if (invalid.length > 0) return refuse(new Map(invalid.map(({ offer, issues }) => [offer.id, issues])));
    const jumping = rows
      .filter(({ offer, changes }) => jumps(offer, changes.pricePerPackage))
      .map(({ offer }) => offer);
    if (jumping.length > 0 && !(await confirmJumps(jumping))) return;

    const edits = rows.map(({ offer, changes }) => ({
      id: offer.id,
      ...changes,
      renew: standingOf(offer, Date.now()) === 'expired',
    }));
    setSaving(true);
    try {
      if (edits.length > 0) rememberOwnOffers(await changeOffers(edits));
      grid.forget(drafts);
      setRefusedIds(undefined);
      showToast(t('grid.saved', { count: edits.length }));
    } catch (error) {
      const issues = issuesByOffer(
        error instanceof ApiError ? error.fieldIssues : {},
        edits.map(({ id }) => id),
      );
      if (issues.size > 0) refuse(issues);
      else setFailure(errorMessage(error));
      if (error instanceof ApiError && error.status !== 0) void refetchOwnOffers();
    } finally {
      setSaving(false);
    }
  }

  const shown = useMemo(() => (refusedIds ? found.filter(({ id }) => refusedIds.has(id)) : found), [found, refusedIds]);
  return {
    query,
    grid,
    shown,
    search,
    setSearch,
    refusedCount: refusedIds?.size,
    showAll: () => setRefusedIds(undefined),
    save,
    saving,
    failure,
  };
}
