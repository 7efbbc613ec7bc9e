import { useTalkPost } from '../api/talk';
import { openPostMenu } from '../components/discussions/contentMenus';
import { OriginalPostSkeleton } from '../components/discussions/OriginalPost';
import { Replies } from '../components/discussions/Replies';
import { DetailScreen } from '../components/nav/DetailScreen';
import { QueryView } from '../components/ui/QueryView';

export function TalkPostScreen({ route }) {
  const { postId } = route.params;
  const query = useTalkPost(postId);
  return (
    <DetailScreen title="Local Talk">
      <QueryView
        query={query}
        subject="this post"
        skeleton={<OriginalPostSkeleton />}
      >
        {post => (
          <Replies
            post={post}
            discussion={{ parentType: 'talk', parentId: postId }}
            openMenu={openPostMenu}
          />
        )}
      </QueryView>
    </DetailScreen>
  );
}
