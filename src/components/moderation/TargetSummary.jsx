import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Artwork } from '../ui/Artwork';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getTargetByline, getTargetTitle, TARGET_TYPES } from './targets';

function TargetImage({ target: { type, artwork } }) {
  const backgroundColor = useColors().primaryContainer;
  if (artwork) {
    return (
      <Artwork
        artwork={artwork}
        size={sizes.rowArtwork}
        isRound={type === 'artist'}
      />
    );
  }
  return (
    <View style={[styles.placeholder, { backgroundColor }]}>
      <Icon source={TARGET_TYPES[type].icon} color="primary" />
    </View>
  );
}

export function TargetSummary({ target, trailing }) {
  const { name, restriction } = TARGET_TYPES[target.type];
  const byline = getTargetByline(target);
  return (
    <View style={styles.row}>
      <TargetImage target={target} />
      <View style={styles.texts}>
        <Text
          variant="overline"
          color={target.isRestricted ? 'error' : 'onSurfaceVariant'}
        >
          {target.isRestricted ? `${name} · ${restriction}` : name}
        </Text>
        <Text variant="cardTitle">{getTargetTitle(target)}</Text>
        {byline && (
          <Text variant="caption" color="onSurfaceVariant">
            {byline}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  placeholder: {
    width: sizes.rowArtwork,
    height: sizes.rowArtwork,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.artwork,
  },
});
