import type { ListResult } from '@ebbkey/client/react';
import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { flushSync } from 'react-dom';
import { ListStatus } from './ListStatus';
import styles from './VirtualList.module.css';

const ESTIMATED_ROW_HEIGHT = 68;
const OVERSCAN_ROW_COUNT = 6;
/** The next page loads when the viewport is within this many rows of the end. */
const PREFETCH_ROW_COUNT = 20;

interface VirtualListProps<Item> {
  label: string;
  list: ListResult<Item>;
  emptyState: ReactNode;
  /** One row is in the tab order. The arrow keys, Home and End move between rows. */
  renderRow: (item: Item, tabIndex: 0 | -1) => ReactNode;
}

/** Renders only the rows near the viewport, and loads further pages as it scrolls. */
export function VirtualList<Item extends { id: string }>({
  label,
  list,
  emptyState,
  renderRow,
}: VirtualListProps<Item>): ReactNode {
  const { items, nextCursor, errorMessage, loadNextPage } = list;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [focusedId, setFocusedId] = useState<string>();
  const focusedIndex = useMemo(() => findIndexOrFirst(items, focusedId), [items, focusedId]);

  // eslint-disable-next-line react-hooks/incompatible-library -- the app does not use React Compiler
  const virtualizer = useVirtualizer({
    count: items.length,
    overscan: OVERSCAN_ROW_COUNT,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    // Unmounting the focused row would lose the keyboard focus.
    rangeExtractor: useCallback((range: Range) => listIndexes(range, focusedIndex), [focusedIndex]),
  });

  const isNearEnd = (virtualizer.range?.endIndex ?? 0) >= items.length - PREFETCH_ROW_COUNT;
  useEffect(() => {
    if (isNearEnd && nextCursor !== null && errorMessage === null) void loadNextPage();
  }, [isNearEnd, nextCursor, errorMessage, loadNextPage]);

  function moveFocus(event: KeyboardEvent): void {
    const indexesByKey: Partial<Record<string, number>> = {
      ArrowUp: focusedIndex - 1,
      ArrowDown: focusedIndex + 1,
      Home: 0,
      End: items.length - 1,
    };
    const index = indexesByKey[event.key] ?? -1;
    const item = items[index];
    if (item === undefined) return;
    event.preventDefault();
    flushSync(() => setFocusedId(item.id));
    event.currentTarget.querySelector<HTMLElement>(`[data-index="${index}"] a`)?.focus();
  }

  return (
    <div ref={scrollerRef} className={styles.scroller}>
      <ul
        className={styles.list}
        style={{ height: virtualizer.getTotalSize() }}
        aria-label={label}
        onKeyDown={moveFocus}
      >
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const item = items[index];
          return (
            item && (
              <li
                key={item.id}
                ref={virtualizer.measureElement}
                data-index={index}
                style={{ translate: `0 ${start}px` }}
                aria-posinset={index + 1}
                aria-setsize={nextCursor === null ? items.length : -1}
                onFocus={() => setFocusedId(item.id)}
              >
                {renderRow(item, index === focusedIndex ? 0 : -1)}
              </li>
            )
          );
        })}
      </ul>
      <div className={styles.status}>
        <ListStatus list={list} emptyState={emptyState} />
      </div>
    </div>
  );
}

function findIndexOrFirst(items: { id: string }[], id: string | undefined): number {
  const index = items.findIndex((item) => item.id === id);
  return Math.max(index, 0);
}

function listIndexes(range: Range, extraIndex: number): number[] {
  const indexes = new Set([...defaultRangeExtractor(range), extraIndex]);
  return [...indexes].sort((left, right) => left - right);
}
