import { memo } from 'react';
import { Icon } from '@/components/ui/Icon';
import { PlainButton } from '@/components/ui/PlainBox';
import { PlainText } from '@/components/ui/PlainText';
import type { RowView } from '@/hooks/market/useRowView';
import { makeStyles } from '@/styles/theme';

interface FoldRowProps {
  productId: string;
  /** Zero while the group is unfolded. */
  hidden: number;
  onToggle: (productId: string, folding: boolean) => void;
  view: RowView;
}

export const FoldRow = memo(function FoldRow({ productId, hidden, onToggle, view }: FoldRowProps) {
  const styles = useStyles();
  const unfolded = hidden === 0;
  return (
    <PlainButton expanded={unfolded} onPress={() => onToggle(productId, unfolded)} style={styles.row}>
      <PlainText variant="label" color="accent">
        {unfolded ? view.texts.less : view.texts.more(hidden)}
      </PlainText>
      <Icon name={unfolded ? 'expand-less' : 'expand-more'} />
    </PlainButton>
  );
});

const useStyles = makeStyles(({ space, sizes }) => ({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
