import { Platform, Share } from 'react-native';
import { getServerUrl } from '../api/client';
import { showSnackbar } from './snackbar';

/** Opens the system share sheet for the public web page at path, such as "/albums/12". */
export async function sharePage({ path, title }) {
  const url = getServerUrl(path);
  // Android ignores the url field, and iOS needs it for a link preview.
  const content =
    Platform.OS === 'android'
      ? { title, message: `${title} ${url}` }
      : { message: title, url };
  try {
    await Share.share(content);
  } catch {
    showSnackbar("Couldn't open sharing. Please try again.");
  }
}
