import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connectionStore';
import { SearchField } from '../components/form/SearchField';
import { ArtistSuggestions } from '../components/search/ArtistSuggestions';
import { CatalogResults } from '../components/search/CatalogResults';
import { DownloadResults } from '../components/search/DownloadResults';
import { RecentSearches } from '../components/search/RecentSearches';
import { NO_FILTERS, SearchFilters } from '../components/search/SearchFilters';
import { PageTitle } from '../components/ui/PageTitle';
import { ScreenScrollView } from '../components/ui/ScreenScrollView';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useTextSpace } from '../hooks/useTextSpace';
import { addRecentSearch } from '../storage/recentSearchStore';
import { spacing } from '../theme/tokens';

export function SearchScreen() {
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isTextLarge } = useTextSpace();
  const catalogHint = isTextLarge
    ? 'Search music'
    : 'Artists, albums and tracks';
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const searchText = useDebouncedValue(text.trim());

  function finishSearch() {
    Keyboard.dismiss();
    addRecentSearch(text.trim());
  }

  function renderContent() {
    if (!isOnline) {
      return (
        <DownloadResults searchText={searchText} onSelect={finishSearch} />
      );
    }
    if (searchText === '') {
      return (
        <>
          <RecentSearches onSelect={setText} />
          <ArtistSuggestions isPortOnly={filters.isPortOnly} />
        </>
      );
    }
    return (
      <CatalogResults
        searchText={searchText}
        filters={filters}
        onChangeFilters={setFilters}
        onSelect={finishSearch}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {/* Typing and results need the title's height on a small phone. */}
      {text === '' && !isKeyboardVisible && <PageTitle title="Search" />}
      <SearchField
        label="Search music"
        placeholder={isOnline ? catalogHint : 'Your downloads'}
        value={text}
        onChangeText={setText}
        onSubmitEditing={finishSearch}
        style={styles.field}
      />
      {isOnline && (
        <SearchFilters
          filters={filters}
          hasSearchText={text !== ''}
          onChange={setFilters}
        />
      )}
      {/* The key returns each new list to its top. */}
      <ScreenScrollView
        key={`${filters.kind}-${searchText === ''}`}
        keyboardDismissMode="on-drag"
      >
        {renderContent()}
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { marginHorizontal: spacing.page, marginVertical: 6 },
});
