import { useTalkPost } from '../api/talk';
import { openPostMenu } from '../components/discussions/contentMenus';
import { PostCardSkeleton } from '../components/discussions/PostCard';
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
        skeleton={<PostCardSkeleton />}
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
