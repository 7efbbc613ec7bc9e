import { Linking } from 'react-native';
import { showSnackbar } from './snackbar';

/** Hands url to the app that the system chooses. A phone can have none for it. */
export async function openUrl(
  url,
  failureMessage = 'No app on this phone can open that link.',
) {
  try {
    await Linking.openURL(url);
  } catch {
    showSnackbar(failureMessage);
  }
}
