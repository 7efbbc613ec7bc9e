import Anchor from 'lucide-react-native/icons/anchor';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePortArtists } from '../api/artists';
import { useMe } from '../api/me';
import { DetailScreen } from '../components/nav/DetailScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { PageTitle } from '../components/ui/PageTitle';
import { QueryList } from '../components/ui/QueryList';
import { Skeleton, SkeletonBlock } from '../components/ui/Skeleton';
import { Tile } from '../components/ui/Tile';
import { openScreen } from '../navigation/actions';
import { radii, spacing } from '../theme/tokens';

const MIN_COLUMN_WIDTH = 120;
const COLUMN_GAP = 16;
const SKELETON_ROW_COUNT = 3;

function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const gapsWidth = 2 * spacing.page + (columnCount - 1) * COLUMN_GAP;
  const tileSize = Math.floor((width - gapsWidth) / columnCount);

  // FlashList's columns divide the full width, so each cell offsets its tile.
  function getCellStyle(index) {
    const offsetPerColumn = tileSize + COLUMN_GAP - width / columnCount;
    return {
      paddingLeft: spacing.page + (index % columnCount) * offsetPerColumn,
    };
  }

  return { columnCount, tileSize, getCellStyle };
}

function GridSkeleton({ columnCount, tileSize }) {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <SkeletonBlock
            width={tileSize}
            height={tileSize}
            radius={radii.pill}
          />
          <SkeletonBlock width={64} height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

export function PortArtistsScreen() {
  const { port } = useMe();
  const query = usePortArtists(port.id);
  const { columnCount, tileSize, getCellStyle } = useGridLayout();

  return (
    <DetailScreen title="Your port">
      <QueryList
        query={query}
        subject="these artists"
        numColumns={columnCount}
        ListHeaderComponent={
          <PageTitle
            title={`From ${port.city}`}
            subtitle="Every local artist, newest first."
          />
        }
        skeleton={
          <GridSkeleton columnCount={columnCount} tileSize={tileSize} />
        }
        renderItem={({ item, index }) => (
          <View style={[styles.cell, getCellStyle(index)]}>
            <Tile
              isRound
              size={tileSize}
              artwork={item.artwork}
              title={item.name}
              onPress={() => openScreen('Artist', { artistId: item.id })}
            />
          </View>
        )}
        empty={
          <EmptyState
            icon={Anchor}
            title={`No artists in ${port.city} yet`}
            message="Another port nearby may have a scene already."
            actionText="Choose another port"
            onAction={() => openScreen('ChangePort')}
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: 10 },
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    paddingHorizontal: spacing.page,
  },
  skeletonCell: { alignItems: 'center', gap: 12 },
});
