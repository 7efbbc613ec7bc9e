import { createSocketPushService } from '../../src/notifications/createSocketPushService';
import { createFakeAdService } from './createFakeAdService';
import { createFakeAppearance } from './createFakeAppearance';
import { createFakeEntitlementService } from './createFakeEntitlementService';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeLocation } from './createFakeLocation';
import { createFakePushService } from './createFakePushService';
import { createMemoryFiles } from './createMemoryFiles';

/** The stand-ins that the browser preview and Jest share. */
export function createFakeServices({
  serverUrl,
  network,
  storage,
  secureStorage,
}) {
  return {
    serverUrl,
    ads: createFakeAdService(),
    appearance: createFakeAppearance(),
    device: {
      getDetails: () => ({
        name: 'Preview',
        platform: 'ios',
        appVersion: '1.0.0',
      }),
    },
    entitlements: createFakeEntitlementService(),
    files: createMemoryFiles(network),
    keychain: createFakeKeychain(secureStorage),
    location: createFakeLocation(),
    map: { isAvailable: false },
    network,
    push: createFakePushService(createSocketPushService()),
    storage,
  };
}
