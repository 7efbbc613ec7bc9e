import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { useTextSpace } from '../../hooks/useTextSpace';
import { openScreen } from '../../navigation/actions';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openAiReport } from './openAiReport';
import { SleepTimerButton } from './SleepTimerButton';

const ARTIST_HIT_SLOP = { top: 20, bottom: 8 };

export function TrackHeading({ track }) {
  const { title, artist } = track;
  const { isNarrow, isTextLarge } = useTextSpace();
  const narrowVariant = isTextLarge ? 'cardTitle' : 'sectionTitle';
  return (
    <View style={styles.row}>
      <SleepTimerButton />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isNarrow ? narrowVariant : 'headline'}
          align="center"
          numberOfLines={2}
        >
          {title}
        </Text>
        <Touchable
          role="link"
          label={`${artist.name}, certified human-made`}
          hitSlop={ARTIST_HIT_SLOP}
          onPress={() => openScreen('Artist', { artistId: artist.id })}
          style={styles.artist}
        >
          <Text
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.artistName}
          >
            {artist.name}
          </Text>
          <View>
            <Icon source={BadgeCheck} size={16} color="secondary" />
          </View>
        </Touchable>
      </View>
      <IconButton
        icon={Flag}
        size={20}
        color="onSurfaceVariant"
        label="Report AI"
        onPress={() => openAiReport(track)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -4 },
  texts: { flex: 1, gap: 1 },
  artist: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  artistName: { flexShrink: 1 },
});
