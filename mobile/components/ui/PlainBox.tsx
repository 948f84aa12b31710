import { View } from 'react-native';
import { ListCell } from '@/components/data/ListCell';
import type { PlainBoxProps, PlainButtonProps } from './plain';
import { Touchable } from './Touchable';

/** A `View` that takes no events, for dense lists. Like the other plain parts it has a cheaper web twin. */
export function PlainBox(props: PlainBoxProps) {
  return <View {...props} />;
}

export function PlainButton({ label, hint, expanded, ...props }: PlainButtonProps) {
  return <Touchable {...props} aria-label={label} accessibilityHint={hint} aria-expanded={expanded} />;
}

/** The cell of a list whose rows change their height only when the list is drawn. */
export const PlainCell = ListCell;
