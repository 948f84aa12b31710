import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
  /** Also its label. */
  placeholder: string;
  autoFocus?: boolean;
  grow?: boolean;
  testID?: string;
}

export function SearchBox({ value, onChange, placeholder, autoFocus, grow, testID }: SearchBoxProps) {
  const { t } = useTranslation('kit');
  return (
    <Input
      compact
      icon="search"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      testID={testID}
      boxStyle={[{ height: 46 }, grow && { flex: 1 }, value !== '' && { paddingRight: 0 }]}
      trailing={
        value !== '' && (
          <IconButton icon="cancel" color="secondary" label={t('clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
