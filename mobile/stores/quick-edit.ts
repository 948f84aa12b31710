import type { OwnOffer } from '@fruit/domain/offers/schema';
import { createStore } from 'zustand';
import type { GridColumn, RowDraft } from '@/utils/quick-edit';

type Drafts = ReadonlyMap<string, RowDraft>;

/** What is typed in the grid, by offer. It lives outside the rows, which are recycled, and redraws one row a key. */
export function createGridDrafts() {
  const store = createStore<{ drafts: Drafts }>(() => ({ drafts: new Map() }));

  function update(change: (drafts: Map<string, RowDraft>) => void) {
    const drafts = new Map(store.getState().drafts);
    change(drafts);
    store.setState({ drafts });
  }

  return {
    store,
    type: (offer: OwnOffer, column: GridColumn, text: string) =>
      update((drafts) => {
        const before = drafts.get(offer.id);
        const draft = { ...before, [column]: text, issues: { ...before?.issues, [column]: undefined } };
        if (column === 'availablePackages' && !before?.availablePackages) draft.seenStock = offer.availablePackages;
        if (draft.pricePerPackage || draft.availablePackages) drafts.set(offer.id, draft);
        else drafts.delete(offer.id);
      }),

    /** A stock conflict tells the new stock, so saving again is a decision taken on it. */
    mark: (issuesById: ReadonlyMap<string, RowDraft['issues']>) =>
      update((drafts) => {
        for (const [id, draft] of drafts) {
          const issues = issuesById.get(id);
          const available = issues?.availablePackages?.params?.available;
          drafts.set(id, { ...draft, issues, seenStock: typeof available === 'number' ? available : draft.seenStock });
        }
      }),

    /** Keeps whatever was typed while the save was under way. */
    forget: (saved: Drafts) =>
      update((drafts) => {
        for (const [id, sent] of saved) {
          const now = drafts.get(id);
          const since = (column: GridColumn) => (now?.[column] === sent[column] ? undefined : now?.[column]);
          const draft = {
            ...now,
            pricePerPackage: since('pricePerPackage'),
            availablePackages: since('availablePackages'),
          };
          if (draft.pricePerPackage || draft.availablePackages) drafts.set(id, draft);
          else drafts.delete(id);
        }
      }),
  };
}

export type GridDrafts = ReturnType<typeof createGridDrafts>;
