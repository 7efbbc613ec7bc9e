import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import {
  removeRecentSearch,
  setRecentSearches,
  useRecentSearchStore,
} from '../../storage/recentSearchStore';
import { showSnackbar } from '../../utils/snackbar';
import { IconButton } from '../ui/IconButton';
import { MenuItem } from '../ui/MenuItem';
import { SectionHeader } from '../ui/SectionHeader';

export function RecentSearches({ onSelect }) {
  const searchTexts = useRecentSearchStore(state => state.searchTexts);
  if (searchTexts.length === 0) {
    return null;
  }

  function clearSearches() {
    setRecentSearches([]);
    showSnackbar('Recent searches cleared', {
      label: 'Undo',
      onPress: () => setRecentSearches(searchTexts),
    });
  }

  return (
    <>
      <SectionHeader
        title="Recent searches"
        actionText="Clear"
        onAction={clearSearches}
      />
      {searchTexts.map(searchText => (
        <MenuItem
          key={searchText}
          icon={History}
          title={searchText}
          label={`Search for ${searchText}`}
          onPress={() => onSelect(searchText)}
          trailing={
            <IconButton
              icon={X}
              size={17}
              color="onSurfaceVariant"
              label={`Remove ${searchText}`}
              onPress={() => removeRecentSearch(searchText)}
            />
          }
        />
      ))}
    </>
  );
}
