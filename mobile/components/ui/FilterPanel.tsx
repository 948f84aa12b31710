import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { CountBubble } from './CountBubble';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';

interface FilterPanelProps {
  title?: string;
  activeCount: number;
  onClear: () => void;
  /** A search box (with `grow`) to share the line with; the heading then shrinks to an icon. */
  beside?: ReactNode;
  children: ReactNode;
}

/** A heading that unfolds a grey panel of filters. Filters apply as they change. */
export function FilterPanel({ title, activeCount, onClear, beside, children }: FilterPanelProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const label = title ?? t('filters');
  const toggle = () => setOpen(!open);
  return (
    <Stack gap="sm">
      {beside ? (
        <Row gap="xs">
          {beside}
          <IconButton icon="tune" label={label} count={activeCount} expanded={open} onPress={toggle} />
        </Row>
      ) : (
        <Touchable aria-expanded={open} aria-label={label} onPress={toggle} style={styles.heading}>
          <Icon name={open ? 'expand-more' : 'chevron-right'} />
          <AppText variant="label">{label}</AppText>
          <CountBubble count={activeCount} />
        </Touchable>
      )}
      {open && (
        <View style={styles.panel}>
          {children}
          <Row>
            <Button
              variant="outline"
              compact
              flex={1}
              label={t('clear')}
              disabled={activeCount === 0}
              onPress={onClear}
            />
            <Button compact flex={2} label={t('done')} onPress={toggle} />
          </Row>
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius, sizes }) => ({
  heading: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
  panel: { gap: space.md, padding: space.md, borderRadius: radius.md, backgroundColor: colors.panel },
}));
