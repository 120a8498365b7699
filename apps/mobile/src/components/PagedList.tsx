import { useAction, useIsOffline, type ListResult } from '@ebbkey/client/react';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { SCREEN_PADDING, SPACING, useTheme } from '../theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { Banner } from './Banner';
import { Button } from './Button';
import { ErrorState, LoadingState } from './StateViews';

// New items arrive at the top, where keeping the scroll anchor would push them out of view.
const NO_SCROLL_ANCHOR = { disabled: true };

interface PagedListProps<Item> {
  list: ListResult<Item>;
  renderItem: ListRenderItem<Item>;
  /** Shown once the list has loaded without any item. */
  emptyState: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** A recycling list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const { items, status, nextCursor, errorMessage } = list;
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const refresh = useAction();
  const refreshList = (): void => refresh.runAction(list.refreshList);
  const loadNextPage = (): void => void list.loadNextPage();
  // Offline, the screen's banner already says that the rows may be out of date.
  const hasStaleRows = errorMessage !== null && items.length > 0 && !isOffline;

  function renderPlaceholder(): ReactElement {
    if (status === 'loading') return <LoadingState />;
    if (errorMessage !== null) return <ErrorState message={errorMessage} onRetry={refreshList} />;
    return emptyState;
  }

  function renderFooter(): ReactElement | null {
    if (status === 'loading_more') return <LoadingState />;
    if (nextCursor === null) return null;
    return <Button label="Load more" variant="text" onPress={loadNextPage} />;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemId}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refreshList}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {hasStaleRows && (
            <Banner
              title="This list may be out of date"
              detail={errorMessage}
              color="danger"
              action={{ label: 'Retry', onPress: refreshList }}
              style={styles.banner}
            />
          )}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
    />
  );
}

function getItemId({ id }: { id: string }): string {
  return id;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: ADD_BUTTON_CLEARANCE },
  banner: { marginVertical: SPACING.sm },
});
