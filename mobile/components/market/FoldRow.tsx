import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/styles/theme';

interface FoldRowProps {
  productId: string;
  /** Zero while the group is unfolded. */
  hidden: number;
  onToggle: (productId: string, folding: boolean) => void;
}

export const FoldRow = memo(function FoldRow({ productId, hidden, onToggle }: FoldRowProps) {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const unfolded = hidden === 0;
  return (
    <Touchable aria-expanded={unfolded} onPress={() => onToggle(productId, unfolded)} style={styles.row}>
      <AppText variant="label" color="accent">
        {unfolded ? t('group.less') : t('group.more', { number: hidden })}
      </AppText>
      <Icon name={unfolded ? 'expand-less' : 'expand-more'} />
    </Touchable>
  );
});

const useStyles = makeStyles(({ space, sizes }) => ({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
