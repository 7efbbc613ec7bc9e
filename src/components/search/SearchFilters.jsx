import Anchor from 'lucide-react-native/icons/anchor';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/me';
import { spacing } from '../../theme/tokens';
import { Carousel } from '../ui/Carousel';
import { Chip } from '../ui/Chip';

/** The keys are those of the search reply. */
export const KIND_TITLES = {
  artists: 'Artists',
  tracks: 'Tracks',
  albums: 'Albums',
};

/** A null kind includes every kind. */
export const NO_FILTERS = { isPortOnly: false, kind: null };

/** The kinds apply only to results, so they are offered only with hasSearchText. */
export function SearchFilters({ filters, hasSearchText, onChange }) {
  const { port } = useMe();
  return (
    <Carousel style={styles.scroller} contentContainerStyle={styles.chips}>
      <Chip
        icon={Anchor}
        isSelected={filters.isPortOnly}
        onPress={() =>
          onChange({ ...filters, isPortOnly: !filters.isPortOnly })
        }
      >
        {`${port.city} only`}
      </Chip>
      {hasSearchText &&
        Object.entries(KIND_TITLES).map(([kind, title]) => (
          <Chip
            key={kind}
            isSelected={filters.kind === kind}
            onPress={() =>
              onChange({
                ...filters,
                kind: filters.kind === kind ? null : kind,
              })
            }
          >
            {title}
          </Chip>
        ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: spacing.page, paddingVertical: 6 },
});
