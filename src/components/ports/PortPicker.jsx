import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChangePort, usePortSearch } from '../../api/ports';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTextSpace } from '../../hooks/useTextSpace';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../form/SearchField';
import { EmptyState } from '../ui/EmptyState';
import { PageTitle } from '../ui/PageTitle';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { ListSkeleton } from '../ui/Skeleton';
import { NearestPort } from './NearestPort';
import { PortListItem } from './PortListItem';

/** Searches cities and saves the chosen one as the user's port. */
export function PortPicker({ title, subtitle, onSaved }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const search = usePortSearch(searchText);
  const change = useChangePort();
  const isKeyboardVisible = useIsKeyboardVisible();
  // In a short window, the title would push every result under the keyboard.
  const isTitleHidden = useTextSpace().isShort && isKeyboardVisible;

  function renderPort(port) {
    return (
      <PortListItem
        key={port.id}
        port={port}
        disabled={change.isPending}
        isPending={change.isPending && change.variables.portId === port.id}
        onPress={() =>
          change.mutate({ portId: port.id }, { onSuccess: onSaved })
        }
      />
    );
  }

  function renderResults(ports) {
    return ports.length > 0 ? (
      ports.map(renderPort)
    ) : (
      <EmptyState
        icon={MapPinOff}
        title="No city found"
        message="Check the spelling, or try the nearest larger town."
      />
    );
  }

  return (
    <ScreenScrollView>
      {!isTitleHidden && <PageTitle title={title} subtitle={subtitle} />}
      <SearchField
        label="City"
        placeholder="Search for your city"
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      {searchText === '' ? (
        <NearestPort renderPort={renderPort} />
      ) : (
        <QueryView
          query={search}
          subject="cities"
          skeleton={<ListSkeleton isRound />}
        >
          {renderResults}
        </QueryView>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.page, marginBottom: 8 },
});
