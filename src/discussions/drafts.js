import { getDiscussionKey } from '../api/messages';
import { createStore } from '../storage/createStore';
import { STORAGE_KEYS } from '../storage/keys';
import { createClientId } from './createClientId';

const EMPTY_POST_VALUES = { title: '', body: '', tags: [], tagText: '' };

const useDraftStore = createStore(
  { messageDrafts: {}, postValues: EMPTY_POST_VALUES, postClientId: null },
  { storageKey: STORAGE_KEYS.drafts },
);

function selectMessageDraft(state, discussion) {
  return state.messageDrafts[getDiscussionKey(discussion)] ?? '';
}

export function getMessageDraft(discussion) {
  return selectMessageDraft(useDraftStore.getState(), discussion);
}

export function useMessageDraft(discussion) {
  return useDraftStore(state => selectMessageDraft(state, discussion));
}

export function setMessageDraft(discussion, text) {
  const key = getDiscussionKey(discussion);
  const messageDrafts = {
    ...useDraftStore.getState().messageDrafts,
    [key]: text,
  };
  if (text === '') {
    delete messageDrafts[key];
  }
  useDraftStore.setState({ messageDrafts });
}

export function getPostDraft() {
  const { postValues, postClientId } = useDraftStore.getState();
  return { values: postValues, clientId: postClientId };
}

/** An edit renews the client ID, so only an unchanged retry is deduplicated. */
export function setPostDraft(postValues) {
  if (JSON.stringify(postValues) !== JSON.stringify(getPostDraft().values)) {
    useDraftStore.setState({ postValues, postClientId: createClientId() });
  }
}

export function clearPostDraft() {
  setPostDraft(EMPTY_POST_VALUES);
}
