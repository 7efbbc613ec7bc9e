import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useShow } from '../api/shows';
import { Discussion } from '../components/discussions/Discussion';
import { DetailScreen } from '../components/nav/DetailScreen';
import { ShowActions } from '../components/shows/ShowActions';
import { ShowChat } from '../components/shows/ShowChat';
import { ShowDetails } from '../components/shows/ShowDetails';
import { ShowSkeleton } from '../components/shows/ShowSkeletons';
import { ShowSummary } from '../components/shows/ShowSummary';
import { EmptyState } from '../components/ui/EmptyState';
import { hasReadableData, QueryView } from '../components/ui/QueryView';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { spacing } from '../theme/tokens';

const TAB_OPTIONS = [
  { value: 'details', label: 'Details' },
  { value: 'comments', label: 'Comments' },
  { value: 'chat', label: 'Chat' },
];
// The header, the tabs, the composer and about four messages.
const MIN_REMAINING_HEIGHT = 560;

/** The summary does not scroll with the chat, so it is hidden when the messages need its space. */
function PinnedSummary({ show }) {
  const maxHeight = useWindowDimensions().height - MIN_REMAINING_HEIGHT;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [height, setHeight] = useState(0);
  if (isKeyboardVisible || height > maxHeight) {
    return null;
  }
  return (
    <ShowSummary
      show={show}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    />
  );
}

function ShowTabs({ show, tab, onChangeTab, onRefresh }) {
  const tabControl = (
    <SegmentedControl
      options={TAB_OPTIONS}
      value={tab}
      onChange={onChangeTab}
      style={styles.tabs}
    />
  );
  if (tab === 'chat') {
    return (
      <>
        <PinnedSummary show={show} />
        {tabControl}
        <ShowChat show={show} />
      </>
    );
  }
  const header = (
    <>
      <ShowSummary show={show} />
      {tabControl}
    </>
  );
  if (tab === 'comments') {
    return (
      <Discussion
        discussion={{ parentType: 'show', parentId: show.id }}
        layout="comments"
        subject="the comments"
        placeholder="Add a comment"
        header={header}
        empty={
          <EmptyState
            icon={MessageCircle}
            title="No comments yet"
            message="Ask about the night, or say why you're going."
          />
        }
      />
    );
  }
  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {header}
      <ShowDetails show={show} />
    </ScreenScrollView>
  );
}

export function ShowScreen({ route, navigation }) {
  const query = useShow(route.params.showId);
  const show = hasReadableData(query) ? query.data : null;
  // A link can name a tab that does not exist.
  const { value: tab } =
    TAB_OPTIONS.find(({ value }) => value === route.params.tab) ??
    TAB_OPTIONS[0];

  return (
    <DetailScreen
      title={show && tab === 'chat' ? show.artist.name : 'Show'}
      actions={show && <ShowActions show={show} />}
    >
      <QueryView query={query} subject="this show" skeleton={<ShowSkeleton />}>
        {() => (
          <ShowTabs
            show={show}
            tab={tab}
            onChangeTab={value => navigation.setParams({ tab: value })}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.page, marginBottom: 8 },
});
