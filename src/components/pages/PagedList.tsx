import {useCallback, useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import type {ViewToken} from 'react-native';
import type {Listing} from '../../store/queries';
import {EmptyState, Skeleton} from '../common';
import type {EmptyStateProps} from '../common';
import {ListRow} from './ListRow';
import type {CardOf} from './ListRow';
import {Pending} from './Pending';
import {usePullToRefresh} from './usePullToRefresh';

interface Props<Item> {
  listing: Listing<Item>;
  /** Declared outside any component, so that a row renders only when its item changes. */
  Card: CardOf<Item>;
  empty: EmptyStateProps;
  /** Scrolls away above the rows. */
  summary?: ReactNode;
  /** Puts the first row at the bottom, and disables pull to refresh. */
  inverted?: boolean;
  /** The number of cards that fill a phone's screen. The others mount after the first frame. */
  initialRowCount?: number;
}

const idOf = ({id}: {id: string}) => id;

export function PagedList<Item extends {id: string}>(props: Props<Item>) {
  const {listing, Card, empty, summary, inverted, initialRowCount = 8} = props;
  const renderItem = useCallback(
    ({item}: {item: Item}) => (
      <View testID="list row" className="pb-2">
        <ListRow Card={Card} item={item} />
      </View>
    ),
    [Card],
  );

  // FlatList refuses a new callback for this after its first render.
  const latest = useRef(listing);
  useEffect(() => {
    latest.current = listing;
  });
  const onRowsInView = useCallback(
    ({viewableItems}: {viewableItems: ViewToken[]}) => {
      const rows = viewableItems.map(({index}) => index ?? 0);
      if (rows.length > 0) {
        latest.current.showRows?.(Math.min(...rows), Math.max(...rows));
      }
    },
    [],
  );

  return (
    <FlatList
      testID="list"
      data={listing.data}
      keyExtractor={idOf}
      renderItem={renderItem}
      initialNumToRender={initialRowCount}
      windowSize={7}
      // Android dismisses the sheet of a clipped row, and the keyboard can clip one.
      removeClippedSubviews={false}
      onViewableItemsChanged={onRowsInView}
      keyboardShouldPersistTaps="handled"
      // An inverted FlatList would also flip the empty state.
      inverted={inverted && Boolean(listing.data?.length)}
      refreshControl={usePullToRefresh(inverted ? undefined : listing)}
      contentContainerClassName="grow px-4 pb-2 pt-1"
      ListHeaderComponent={
        summary ? <View className="gap-2 pb-3">{summary}</View> : null
      }
      ListEmptyComponent={
        listing.data ? <EmptyState {...empty} /> : <Pending reading={listing} />
      }
      ListFooterComponent={
        listing.isLoadingMore && !listing.failure ? <Skeleton rows={1} /> : null
      }
    />
  );
}
