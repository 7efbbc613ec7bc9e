import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

// About one kilometre, which shows the streets around a venue.
const REGION_SPAN_DEGREES = 0.009;

/** A static map with one pin. */
function PinMap({ lat, lng, pinColor, isDark, style }) {
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <View aria-hidden style={style}>
      <MapView
        liteMode
        toolbarEnabled={false}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        region={{
          ...coordinate,
          latitudeDelta: REGION_SPAN_DEGREES,
          longitudeDelta: REGION_SPAN_DEGREES,
        }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={coordinate} pinColor={pinColor} />
      </MapView>
    </View>
  );
}

export function createMap() {
  return {
    // On Android, mounting a map without an API key crashes the app.
    isAvailable:
      Platform.OS !== 'android' || Boolean(process.env.GOOGLE_MAPS_API_KEY),
    PinMap,
  };
}
