import { SECRET_INPUT_DOM_PROPS } from '@ebbkey/client/react';
import { Search } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import styles from './SearchBar.module.css';

const DEBOUNCE_DELAY_MS = 200;

interface SearchBarProps {
  onSearch: (search: string) => void;
  children: ReactNode;
}

export function SearchBar({ onSearch, children }: SearchBarProps): ReactNode {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <div className={styles.searchBar} role="search">
      <Search size={18} />
      <input
        {...SECRET_INPUT_DOM_PROPS}
        type="search"
        className={styles.input}
        aria-label="Search by title or link"
        placeholder="Search or paste a link"
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      {children}
    </div>
  );
}
