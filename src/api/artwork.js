import { getServerUrl } from './client';

/**
 * @param {import('./schema').components['schemas']['Artwork'] | null} artwork
 *   A downloaded track's artwork also has localUri.
 * @param {'small' | 'medium' | 'large'} variant
 */
export function getArtworkUrl(artwork, variant) {
  if (!artwork) {
    return null;
  }
  return artwork.localUri ?? getServerUrl(artwork[variant]);
}
