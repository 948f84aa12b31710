import type { OwnOffer } from '@fruit/domain/offers/schema';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import type { TextInput, View } from 'react-native';
import type { GridColumn } from '@/utils/quick-edit';

/** Moves the focus through a virtualized grid, in which the next row may not be drawn yet. */
export function useGridFocus() {
  const listRef = useRef<FlashListRef<OwnOffer>>(null);
  const startRef = useRef<View>(null);
  const endRef = useRef<View>(null);
  const inputs = useRef(new Map<string, TextInput>());
  const awaited = useRef<string>(undefined);

  const focus = useMemo(
    () => ({
      register(offerId: string, column: GridColumn, input: TextInput) {
        const cell = `${offerId} ${column}`;
        inputs.current.set(cell, input);
        if (awaited.current === cell) {
          awaited.current = undefined;
          input.focus();
        }
        return () => void (inputs.current.get(cell) === input && inputs.current.delete(cell));
      },
      /** One row down or up. False where there is none. */
      move(step: 1 | -1, offerId: string, column: GridColumn, toColumn = column) {
        const rows = listRef.current?.props.data ?? [];
        const index = rows.findIndex(({ id }) => id === offerId) + step;
        const next = rows[index];
        if (!next) return false;
        const cell = `${next.id} ${toColumn}`;
        const input = inputs.current.get(cell);
        awaited.current = input ? undefined : cell;
        // What is typed before the next row is drawn must not be added to this one.
        if (input) input.focus();
        else inputs.current.get(`${offerId} ${column}`)?.blur();
        const top = listRef.current?.getLayout(Math.max(0, index - 2))?.y ?? 0;
        listRef.current?.scrollToOffset({ offset: top, animated: false });
        return true;
      },
      /** Puts the focus just outside the grid, for a Tab to go on from there. */
      leave: (step: 1 | -1) => (step === 1 ? endRef : startRef).current?.focus(),
    }),
    [],
  );
  return { listRef, startRef, endRef, focus };
}

export type GridFocus = ReturnType<typeof useGridFocus>['focus'];
