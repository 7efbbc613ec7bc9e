// RSVPs and hot votes. A change is { showId, hasHotVote } or { showId, rsvpKind }.
import { useMutation, useMutationState } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';

const MUTATION_KEY = ['attendance'];

function sendChange({ showId, hasHotVote, rsvpKind }) {
  const path = { showId };
  if (hasHotVote !== undefined) {
    const sendRequest = hasHotVote ? api.put : api.delete;
    return sendRequest('/shows/{showId}/hot-vote', { path });
  }
  return rsvpKind
    ? api.put('/shows/{showId}/rsvp', { path, body: { kind: rsvpKind } })
    : api.delete('/shows/{showId}/rsvp', { path });
}

/** Idempotent, like the requests, so a repeated change is counted once. */
function applyChange(show, change) {
  const { hasHotVote = show.hasHotVote, rsvpKind = show.rsvpKind } = change;
  const getRsvpDifference = kind =>
    Number(rsvpKind === kind) - Number(show.rsvpKind === kind);
  return {
    ...show,
    hasHotVote,
    rsvpKind,
    hotVotes: show.hotVotes + Number(hasHotVote) - Number(show.hasHotVote),
    goingCount: show.goingCount + getRsvpDifference('going'),
    interestedCount: show.interestedCount + getRsvpDifference('interested'),
  };
}

function storeShow(savedShow) {
  const replaceShow = show => (show?.id === savedShow.id ? savedShow : show);
  queryClient.setQueryData(['shows', 'detail', savedShow.id], savedShow);
  queryClient.setQueriesData(
    { queryKey: ['shows', 'list'] },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          results: page.results.map(replaceShow),
          hottest: replaceShow(page.hottest),
        })),
      },
  );
  // Artist profiles and port reports embed shows.
  queryClient.setQueriesData(
    { predicate: query => Array.isArray(query.state.data?.shows) },
    data => ({ ...data, shows: data.shows.map(replaceShow) }),
  );
  // A GET that started before the change would restore the old values.
  queryClient.refetchQueries({ queryKey: ['shows'], fetchStatus: 'fetching' });
}

/**
 * Returns savedShow with the unconfirmed changes applied, and the toggles. The
 * cache holds only confirmed values, so a failed change needs no rollback.
 *
 * @param {import('./shows').Show} savedShow
 */
export function useAttendance(savedShow) {
  const showId = savedShow.id;
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations that share a scope reach the server in the order of the taps.
    scope: { id: 'attendance' },
    mutationFn: sendChange,
    onSuccess: storeShow,
  });
  const show = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  })
    .filter(change => change.showId === showId)
    .reduce(applyChange, savedShow);

  return {
    show,
    acceptsChanges: !show.cancelledAt && show.chatState !== 'closed',
    toggleHotVote: () => mutate({ showId, hasHotVote: !show.hasHotVote }),
    toggleRsvp: kind =>
      mutate({ showId, rsvpKind: show.rsvpKind === kind ? null : kind }),
  };
}
