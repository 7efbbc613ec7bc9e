import { createStore } from './createStore';
import { STORAGE_KEYS } from './keys';

const MAX_RECENT_SEARCH_COUNT = 6;

/** searchTexts is ordered newest first. */
export const useRecentSearchStore = createStore(
  { searchTexts: [] },
  { storageKey: STORAGE_KEYS.recentSearches },
);

function listOtherSearches(searchText) {
  return useRecentSearchStore
    .getState()
    .searchTexts.filter(
      other => other.toLowerCase() !== searchText.toLowerCase(),
    );
}

export function setRecentSearches(searchTexts) {
  useRecentSearchStore.setState({
    searchTexts: searchTexts.slice(0, MAX_RECENT_SEARCH_COUNT),
  });
}

export function addRecentSearch(searchText) {
  if (searchText !== '') {
    setRecentSearches([searchText, ...listOtherSearches(searchText)]);
  }
}

export function removeRecentSearch(searchText) {
  setRecentSearches(listOtherSearches(searchText));
}
