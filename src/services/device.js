import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';

export const device = {
  getDetails: () => ({
    name: getModel(),
    platform: Platform.OS,
    appVersion: getVersion(),
  }),
};
