import { useMessage } from '../api/messages';
import { CrewGate } from '../components/crews/CrewGate';
import { openMessageMenu } from '../components/discussions/contentMenus';
import { OriginalPostSkeleton } from '../components/discussions/OriginalPost';
import { Replies } from '../components/discussions/Replies';
import { DetailScreen } from '../components/nav/DetailScreen';
import { QueryView } from '../components/ui/QueryView';

function Thread({ artistId, threadId }) {
  const query = useMessage(threadId);
  return (
    <QueryView
      query={query}
      subject="this thread"
      skeleton={<OriginalPostSkeleton />}
    >
      {thread => (
        <Replies
          post={thread}
          discussion={{ parentType: 'crew', parentId: artistId, threadId }}
          openMenu={openMessageMenu}
        />
      )}
    </QueryView>
  );
}

export function CrewThreadScreen({ route }) {
  const { artistId, threadId } = route.params;
  return (
    <DetailScreen title="Crew thread">
      <CrewGate artistId={artistId} skeleton={<OriginalPostSkeleton />}>
        {() => <Thread artistId={artistId} threadId={threadId} />}
      </CrewGate>
    </DetailScreen>
  );
}
