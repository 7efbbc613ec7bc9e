import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollToTopOnTabPress } from '../../navigation/tabPress';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { hasReadableData, QueryView } from './QueryView';
import { ListSkeleton } from './Skeleton';

// FlashList's default would keep a row that is added at the top out of view.
const NO_POSITION_ANCHOR = { disabled: true };

function NextPageFooter({ query }) {
  if (query.isFetchingNextPage) {
    return <ListSkeleton rowCount={2} />;
  }
  return (
    query.isFetchNextPageError && (
      <Button variant="text" onPress={() => query.fetchNextPage()}>
        Couldn't load more. Try again
      </Button>
    )
  );
}

/**
 * A virtualized list for a query or a paged query, with every state, pull to
 * refresh and paging on scroll. items defaults to query.data.
 */
export function QueryList({
  query,
  items = query.data,
  subject,
  skeleton,
  empty = null,
  ...props
}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef(null);
  useScrollToTopOnTabPress(() =>
    listRef.current?.scrollToTop({ animated: true }),
  );

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={hasReadableData(query) ? items : []}
      keyExtractor={item => item.id}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={{ paddingBottom: bottomInset + spacing.section }}
      ListEmptyComponent={
        <QueryView query={query} subject={subject} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      {...props}
    />
  );
}
