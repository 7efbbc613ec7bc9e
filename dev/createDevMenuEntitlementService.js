import { DevSettings } from 'react-native';
import { createFakeEntitlementService } from './fakes/createFakeEntitlementService';

const MENU_ITEMS = [
  { title: 'Tier: as on the server', tier: null },
  { title: 'Tier: free', tier: 'free' },
  { title: 'Tier: paid', tier: 'paid' },
  { title: 'Tier: lapsed', tier: 'lapsed' },
];

/** Returns an EntitlementService whose tier is chosen in React Native's Dev Menu. */
export function createDevMenuEntitlementService() {
  const entitlements = createFakeEntitlementService();
  for (const { title, tier } of MENU_ITEMS) {
    DevSettings.addMenuItem(title, () => entitlements.setTier(tier));
  }
  return entitlements;
}
