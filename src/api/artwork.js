import { useDownloadStore } from '../downloads/stores';
import { services } from '../services/registry';
import { getServerUrl } from './client';

/**
 * Returns the local file if a download saved this image, or else the server's URL.
 *
 * @param {import('./schema').components['schemas']['Artwork'] | null} artwork
 * @param {'small' | 'medium' | 'large'} variant
 */
export function getArtworkUrl(artwork, variant) {
  if (!artwork) {
    return null;
  }
  const urlPath = artwork[variant];
  const fileName = useDownloadStore.getState().artworkFileNames[urlPath];
  return fileName ? services.files.getUri(fileName) : getServerUrl(urlPath);
}
