import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/actions';
import { Button } from '../ui/Button';
import { QueryList } from '../ui/QueryList';
import { ListSkeleton } from '../ui/Skeleton';
import { ChatBubble } from './ChatBubble';
import { Comment } from './Comment';
import { openMessageMenu } from './contentMenus';
import { PostCard, PostCardSkeleton } from './PostCard';

const CHAT_POSITION_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

/** The key stays the same when an outbox entry becomes a stored message. */
function getMessageKey({ id, author, clientId }) {
  return author && clientId ? `${author.id}:${clientId}` : id;
}

function ThreadCard({ message }) {
  const params = { artistId: message.parentId, threadId: message.id };
  return (
    <PostCard
      post={message}
      onOpen={() => openScreen('CrewThread', params)}
      onOpenMenu={() => openMessageMenu(message)}
    />
  );
}

function EarlierMessagesButton({ query }) {
  return (
    query.hasNextPage && (
      <Button
        variant="text"
        isPending={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      >
        {query.isFetchNextPageError
          ? "Couldn't load more. Try again"
          : 'Show earlier messages'}
      </Button>
    )
  );
}

/** The next page holds older messages, so an oldest-first list grows at its top. */
function getOldestFirstProps({ query, messages, header }) {
  return {
    items: messages,
    skeleton: <ListSkeleton rowCount={4} isRound />,
    onEndReached: undefined,
    ListFooterComponent: null,
    ListHeaderComponent: (
      <>
        {header}
        <EarlierMessagesButton query={query} />
      </>
    ),
  };
}

function getChatProps({ query, messages, header }) {
  return {
    ...getOldestFirstProps({ query, messages, header }),
    // FlashList applies its initial scroll position once, so it remounts with the first page.
    key: query.data ? 'loaded' : 'loading',
    refreshControl: undefined,
    maintainVisibleContentPosition: CHAT_POSITION_ANCHOR,
    onStartReached: () => {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
    renderItem: ({ item, index }) => (
      <ChatBubble
        message={item}
        previousMessage={messages[index - 1]}
        isLast={index === messages.length - 1}
      />
    ),
  };
}

function getCommentProps(options) {
  return {
    ...getOldestFirstProps(options),
    renderItem: ({ item }) => <Comment message={item} />,
  };
}

function getBoardProps({ messages, header }) {
  return {
    items: [...messages].reverse(),
    skeleton: <PostCardSkeleton />,
    ListHeaderComponent: header,
    renderItem: ({ item }) => <ThreadCard message={item} />,
  };
}

const LAYOUTS = {
  board: getBoardProps,
  chat: getChatProps,
  comments: getCommentProps,
};

/** @param {{ layout: keyof LAYOUTS }} props messages is oldest first. */
export function MessageList({ layout, query, messages, header, ...props }) {
  const { key, ...layoutProps } = LAYOUTS[layout]({ query, messages, header });
  return (
    <QueryList
      key={key}
      query={query}
      keyExtractor={getMessageKey}
      contentContainerStyle={styles.content}
      {...layoutProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 8 } });
