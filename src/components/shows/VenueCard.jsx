import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { services } from '../../services/registry';
import { formatPortName } from '../../utils/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { openDirections } from './showLinks';
import { VenueIllustration } from './VenueIllustration';

export function VenueCard({ show }) {
  const theme = useTheme();
  const { isAvailable, PinMap } = services.map;
  return (
    <Card style={styles.card}>
      {isAvailable && show.hasVenueCoordinates ? (
        <PinMap
          lat={show.lat}
          lng={show.lng}
          pinColor={theme.colors.primary}
          isDark={theme.dark}
          style={styles.map}
        />
      ) : (
        <VenueIllustration style={styles.map} />
      )}
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant="cardTitle">{show.venueName}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatPortName(show.port)}
          </Text>
        </View>
        <Button
          variant="tonal"
          isCompact
          icon={Navigation}
          onPress={() => openDirections(show)}
        >
          Directions
        </Button>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 150, pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: 14,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
