import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../themes';
import { useContentPadding } from '../layout/Screen';
import { QueryView, type QueryViewProps } from './QueryView';
import {
  useNextPageRequest,
  usePageEviction,
  type ListQueryResult,
} from './usePaging';
import { useRefreshControl } from './useRefreshControl';

// FlashList's pool of off-screen rows has no default limit, and grows during fast scrolling.
const MAX_POOLED_ROW_COUNT = 10;

interface ListProps<Data, Item> {
  query: ListQueryResult<Data>;
  getItems(data: Data): Item[];
  getItemKey(item: Item): string;
  /** Rows of one type are recycled for each other. Needed when rows differ in layout. */
  getItemType?(item: Item): string;
  renderItem(item: Item): ReactNode;
  emptyState: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  itemGap?: number;
  /** Keeps the first visible row in place when rows above it change. The default is true. */
  anchorsScroll?: boolean;
}

/** A virtualized list of a plain or paged query, with its states, pull to refresh and endless scrolling. */
export function QueryList<Data, Item>({
  skeleton,
  keepsPreviousData,
  ...listProps
}: ListProps<Data, Item> & Omit<QueryViewProps<Data>, 'children' | 'query'>) {
  const { query } = listProps;
  return (
    <QueryView
      query={query}
      skeleton={skeleton}
      keepsPreviousData={keepsPreviousData}
    >
      {/* The key returns the list to its top when the filter changes. */}
      {data => (
        <List
          key={JSON.stringify(query.originalArgs)}
          data={data}
          {...listProps}
        />
      )}
    </QueryView>
  );
}

function List<Data, Item>({
  query,
  data,
  getItems,
  getItemKey,
  getItemType,
  renderItem,
  emptyState,
  header,
  itemGap = spacing.sm,
  anchorsScroll = true,
}: ListProps<Data, Item> & { data: Data }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const items = useMemo(() => getItems(data), [data, getItems]);
  const [isAtTop, setIsAtTop] = useState(true);
  const requestNextPage = useNextPageRequest(query);
  usePageEviction(query, isAtTop);

  // Anchoring would keep a new first row out of view.
  const listRef = useRef<FlashListRef<Item>>(null);
  const getIsAtTop = useEffectEvent(() => isAtTop);
  useEffect(() => {
    if (!getIsAtTop()) {
      return undefined;
    }
    const frame = requestAnimationFrame(() =>
      listRef.current?.scrollToTop({ animated: false }),
    );
    return () => cancelAnimationFrame(frame);
  }, [data]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: itemGap }}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accentText}
            style={styles.spinner}
          />
        ) : null
      }
      contentContainerStyle={[styles.content, useContentPadding()]}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: !anchorsScroll }}
      // An unpaged list is bounded by its data, and its rows can be costly to mount again.
      maxItemsInRecyclePool={
        query.fetchNextPage ? MAX_POOLED_ROW_COUNT : undefined
      }
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) =>
        setIsAtTop(nativeEvent.contentOffset.y <= 0)
      }
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spinner: { padding: spacing.lg },
});
