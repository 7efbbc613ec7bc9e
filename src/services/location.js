import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const PERMISSION_DENIED_CODE = 1;
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 60 * 60 * 1000,
  timeout: 15 * 1000,
};

async function requestAndroidPermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const location = {
  /** Resolves to { lat, lng }, or to null if the user denies the permission. */
  async getCoordinates() {
    const isAndroid = Platform.OS === 'android';
    // The library's own Android request includes fine location.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    if (isAndroid && !(await requestAndroidPermission())) {
      return null;
    }
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        error =>
          error.code === PERMISSION_DENIED_CODE ? resolve(null) : reject(error),
        POSITION_OPTIONS,
      ),
    );
  },
};
