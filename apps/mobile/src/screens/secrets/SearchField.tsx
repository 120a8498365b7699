import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { interceptBackButton } from '../../navigation/back-button';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  /** Receives `undefined` when the user closes the search. Must be memoised. */
  onSearch: (search: string | undefined) => void;
}

export function SearchField({ onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  useFocusEffect(useCallback(() => interceptBackButton(() => onSearch(undefined)), [onSearch]));

  return (
    <TextField
      label="Search secrets"
      isLabelHidden
      placeholder="Search titles or paste a link"
      value={text}
      onChangeText={setText}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={<IconButton icon={X} label="Close search" onPress={() => onSearch(undefined)} />}
    />
  );
}
