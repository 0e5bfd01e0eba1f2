import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, Platform, StyleSheet} from 'react-native';
import {palette, space} from '../../theme.js';
import {RowsSkeleton} from '../skeleton/Skeleton.jsx';
import {Loaded} from './Loaded.jsx';

/** A lazy list with pull to refresh. `empty` shows when it has no items. */
export function LazyList({onRefresh, empty, ...props}) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return (
    <FlatList
      tabIndex={0}
      refreshing={refreshing}
      onRefresh={onRefresh && refresh}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      // A browser would take any scroll for a drag, also one that typing causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** A `pagedEndpoint`'s query as an endless list, with all its states. */
export function PagedList({query, skeleton = <RowsSkeleton />, ...props}) {
  const {t} = useTranslation();
  const {
    currentData,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items),
    [currentData],
  );
  return (
    <Loaded query={query} skeleton={skeleton}>
      {() => (
        <LazyList
          data={items}
          onRefresh={refetch}
          onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
          ListFooterComponent={
            isFetchingNextPage ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={palette.brand}
                style={styles.more}
              />
            ) : null
          }
          {...props}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  more: {padding: space.gutter},
});
