import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useControlStyles } from '@/styles/controls';
import { makeStyles } from '@/styles/theme';

interface PickerBoxProps {
  label: string;
  /** The current choice in words. */
  text?: string;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
  /** Offers to empty the choice. */
  onClear?: () => void;
  invalid?: boolean;
  disabled?: boolean;
}

/** Looks like an input, and opens a picker or a dialog. */
export function PickerBox(props: PickerBoxProps) {
  const { label, text, placeholder, leading, icon = 'expand-more', onPress, onClear, invalid, disabled } = props;
  const { t } = useTranslation('kit');
  const control = useControlStyles();
  const styles = useStyles();
  const clearable = onClear !== undefined && Boolean(text) && !disabled;
  return (
    <View style={[control.box, styles.box, invalid && control.invalid]}>
      <Touchable
        aria-label={label}
        accessibilityHint={text}
        onPress={() => onPress()}
        disabled={disabled}
        style={styles.opener}
      >
        {leading}
        <AppText color={text ? 'default' : 'secondary'} numberOfLines={1} grow>
          {text || (placeholder ?? t('choose'))}
        </AppText>
        {!clearable && <Icon name={icon} color="secondary" />}
      </Touchable>
      {clearable && <IconButton icon="cancel" color="secondary" label={t('clearField', { label })} onPress={onClear} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  box: { paddingHorizontal: 0, gap: 0, overflow: 'hidden' },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
