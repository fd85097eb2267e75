import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { removeZhuyin } from '../../domain/lookup/meanings';
import { Icon, IconButton, TextField } from '../atoms';

interface SearchFieldProps {
  label: string;
  /** Receives the trimmed text without an unfinished Zhuyin composition. */
  onSearch: (searchText: string) => void;
  autoFocus?: boolean;
}

/** The input is uncontrolled, because writing its value back would end an IME composition. */
export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    onSearch(removeZhuyin(text).trim());
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleChangeText('');
  }

  return (
    <TextField
      ref={inputRef}
      label={label}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={handleChangeText}
      leading={<Icon name="search" size={20} />}
      trailing={hasText && <IconButton icon="clear" label={t('common.clearText')} onPress={clearText} />}
    />
  );
}
