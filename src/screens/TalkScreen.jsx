import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useMe } from '../api/me';
import { invalidateResources } from '../api/queryClient';
import { useTalkPosts } from '../api/talk';
import { openPostMenu } from '../components/discussions/contentMenus';
import { PostCard, PostCardSkeleton } from '../components/discussions/PostCard';
import { TagFilter } from '../components/talk/TagFilter';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryList } from '../components/ui/QueryList';
import { openScreen } from '../navigation/actions';

const openComposer = () => openScreen('ComposePost');

function renderPost({ item: post }) {
  return (
    <PostCard
      post={post}
      onOpen={() => openScreen('TalkPost', { postId: post.id })}
      onOpenMenu={() => openPostMenu(post)}
    />
  );
}

function PortTalk({ port }) {
  const [tag, setTag] = useState(null);
  const query = useTalkPosts(tag);
  const composeButton = (
    <Button icon={Pencil} label="New post" onPress={openComposer}>
      Post
    </Button>
  );

  return (
    <QueryList
      // Pulling to refresh also reloads the tags.
      query={{ ...query, refetch: () => invalidateResources(['talk']) }}
      subject="Local Talk"
      skeleton={<PostCardSkeleton />}
      renderItem={renderPost}
      ListHeaderComponent={
        <>
          <PageTitle title="Local Talk" action={composeButton} />
          <TagFilter selectedTag={tag} onChange={setTag} />
        </>
      }
      empty={
        <EmptyState
          icon={MessageCircle}
          title={tag ? `No posts tagged "${tag}"` : 'No posts yet'}
          message={`Ask a question, find a bandmate or tell ${port.city} about last night.`}
          actionText="Write a post"
          onAction={openComposer}
        />
      }
    />
  );
}

export function TalkScreen() {
  const { port } = useMe();
  // The key clears the tag filter when the port changes.
  return <PortTalk key={port.id} port={port} />;
}
