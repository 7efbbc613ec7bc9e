import { DevSettings } from 'react-native';
import { createFakeAdService } from './fakes/createFakeAdService';

const MENU_TITLES = {
  video: 'Ads: play sponsor videos',
  complete: 'Ads: complete without a video',
  noAd: 'Ads: no ad',
};

/** Returns an AdService whose mode is chosen in React Native's Dev Menu. */
export function createDevMenuAdService() {
  const adService = createFakeAdService({ mode: 'video' });
  for (const [mode, title] of Object.entries(MENU_TITLES)) {
    DevSettings.addMenuItem(title, () => adService.setMode(mode));
  }
  return adService;
}
