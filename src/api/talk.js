import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { createPagedQuery } from './pagination';
import { invalidateResources, queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']['TalkPost']} TalkPost */

// Home and the port report list the week's posts.
const POST_RESOURCES = ['home', 'ports', 'talk'];

/** data is the port's posts, newest first. A null tag lists all of them. */
export function useTalkPosts(tag) {
  return useInfiniteQuery(
    createPagedQuery({
      queryKey: ['talk', 'list', tag],
      route: '/talk/posts',
      query: { tag },
    }),
  );
}

/** @returns {import('@tanstack/react-query').UseQueryResult<TalkPost>} */
export function useTalkPost(postId) {
  return useQuery({
    queryKey: ['talk', 'detail', postId],
    queryFn: () => api.get('/talk/posts/{postId}', { path: { postId } }),
    staleTime: 0,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<string[]>} */
export function usePopularTags() {
  return useQuery({
    queryKey: ['talk', 'tags'],
    queryFn: () => api.get('/talk/tags'),
    select: page => page.results.map(tag => tag.name),
  });
}

/** @param {import('./schema').components['schemas']['NewTalkPost']} newPost */
export async function createTalkPost(newPost) {
  const post = await api.post('/talk/posts', { body: newPost });
  invalidateResources(POST_RESOURCES);
  queryClient.setQueryData(['talk', 'detail', post.id], post);
  return post;
}

export async function deleteTalkPost(postId) {
  await api.delete('/talk/posts/{postId}', { path: { postId } });
  invalidateResources(POST_RESOURCES);
}
