import { fold } from '@fruit/domain/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { SearchBox } from '@/components/ui/SearchBox';
import { Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/styles/theme';
import { Dialog } from './Dialog';

export interface SearchOption {
  value: string;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface SearchDialogProps {
  visible: boolean;
  title: string;
  /** A list, which is filtered here whatever the case and accents, or a function that searches in its own way. */
  options: readonly SearchOption[] | ((query: string) => readonly SearchOption[]);
  selected?: string | null;
  placeholder?: string;
  onSelect: (value: string) => void;
  /** Also called after a choice. */
  onClose: () => void;
  /** Under the list, such as a button that creates what was not found. */
  footer?: (query: string) => ReactNode;
}

function matching(options: readonly SearchOption[], query: string): SearchOption[] {
  const wanted = fold(query);
  const rank = ({ value, label }: SearchOption) => {
    if (fold(value) === wanted) return 0;
    const position = fold(label).indexOf(wanted);
    return position < 0 ? undefined : Math.min(position, 1) + 1;
  };
  return [0, 1, 2].flatMap((level) => options.filter((option) => rank(option) === level));
}

/** Mounted only while it shows, so that each opening starts with an empty search. */
export function SearchDialog(props: SearchDialogProps) {
  return props.visible ? <OpenSearchDialog {...props} /> : null;
}

function OpenSearchDialog({ title, options, selected, placeholder, onSelect, onClose, footer }: SearchDialogProps) {
  const { t } = useTranslation(['kit', 'common']);
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const choose = (value: string) => {
    onSelect(value);
    onClose();
  };
  return (
    <Dialog visible dismissable scroll={false} title={title} onClose={onClose} footer={footer?.(query)}>
      <SearchBox autoFocus value={query} onChange={setQuery} placeholder={placeholder ?? t('common:actions.search')} />
      <FlatList
        data={typeof options === 'function' ? options(query) : matching(options, query)}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText variant="small" color="secondary" align="center" style={styles.empty}>
            {t('noMatches')}
          </AppText>
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => choose(item.value)} style={styles.option}>
            {item.leading}
            <Stack gap="none" grow>
              <AppText weight={item.value === selected ? 'semibold' : 'regular'}>{item.label}</AppText>
              {item.detail ? (
                <AppText variant="small" color="secondary" numberOfLines={1}>
                  {item.detail}
                </AppText>
              ) : null}
            </Stack>
            {item.value === selected && <Icon name="check" />}
          </Touchable>
        )}
      />
    </Dialog>
  );
}

const useStyles = makeStyles(({ space, sizes }) => ({
  option: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
  empty: { padding: space.xl },
}));
