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
import { radii } from '../theme/tokens';

const MIN_COLUMN_WIDTH = 120;
const COLUMN_GAP = 26;
const SKELETON_ROW_COUNT = 3;

function GridSkeleton({ columnCount, tileSize }) {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <SkeletonBlock
            width={tileSize}
            height={tileSize}
            radius={radii.pill}
          />
          <SkeletonBlock width={64} height={12} style={styles.skeletonName} />
        </View>
      ))}
    </Skeleton>
  );
}

export function PortArtistsScreen() {
  const { port } = useMe();
  const query = usePortArtists(port.id);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const tileSize = width / columnCount - COLUMN_GAP;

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
        renderItem={({ item }) => (
          <View style={styles.cell}>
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
  cell: { alignItems: 'center', paddingVertical: 10 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonName: { marginTop: 12 },
});
