import Award from 'lucide-react-native/icons/award';
import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatPortName } from '../../utils/format';
import { NameHeading } from '../tracks/NameHeading';
import { PlayButtons } from '../tracks/PlayButtons';
import { Artwork } from '../ui/Artwork';
import { InlineIcon } from '../ui/InlineIcon';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CertificationMark } from './CertificationMark';

function usePortraitSize() {
  return useTextSpace().isNarrow ? 80 : 104;
}

/** percentile runs from 0 to 99. At 0, "top 100%" would say nothing. */
function PercentileLabel({ percentile }) {
  const backgroundColor = useColors().primaryContainer;
  return (
    <View style={[styles.percentile, { backgroundColor }]}>
      <InlineIcon source={Award} size={15} color="primary" />
      <Text
        variant="caption"
        weight="semibold"
        color="primary"
        style={styles.percentileText}
      >
        {percentile > 0
          ? `You're in the top ${100 - percentile}%`
          : "You're a listener"}
      </Text>
    </View>
  );
}

/** Omit onPlay for an artist who has no track. */
export function ArtistHeader({ artist, onPlay }) {
  const portraitSize = usePortraitSize();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <View style={styles.portrait}>
          <Artwork artwork={artist.artwork} size={portraitSize} isRound />
        </View>
        <View style={styles.texts}>
          <NameHeading name={artist.name} />
          <CertificationMark />
          <Text variant="caption">{formatPortName(artist.homePort)}</Text>
        </View>
      </View>
      {onPlay && (
        <View style={styles.controls}>
          <PlayButtons onPlay={onPlay} />
          {artist.percentile !== null && (
            <PercentileLabel percentile={artist.percentile} />
          )}
        </View>
      )}
    </View>
  );
}

export function ArtistSkeleton() {
  const portraitSize = usePortraitSize();
  return (
    <Skeleton>
      <View style={[styles.header, styles.skeletonHeader]}>
        <View style={styles.identity}>
          <SkeletonBlock
            width={portraitSize}
            height={portraitSize}
            radius={radii.pill}
          />
          <View style={[styles.texts, styles.skeletonTexts]}>
            <SkeletonBlock width="80%" height={30} />
            <SkeletonBlock width="65%" height={13} />
            <SkeletonBlock width="45%" height={11} />
          </View>
        </View>
        <SkeletonBlock width={154} height={48} radius={radii.pill} />
        <SkeletonBlock width={80} height={22} style={styles.skeletonTitle} />
      </View>
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { gap: 18, paddingTop: 6, paddingHorizontal: spacing.page },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 16,
  },
  portrait: {
    borderRadius: radii.pill,
    boxShadow: '0 8px 20px rgba(25, 21, 17, 0.22)',
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  percentile: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radii.pill,
  },
  percentileText: { flexShrink: 1 },
  skeletonHeader: { marginBottom: 12 },
  skeletonTexts: { gap: 10 },
  skeletonTitle: { marginTop: 10 },
});
