// The entry point of debug builds on a phone. It keeps every native adapter.
import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/createNativeServices';
import { addDevMenuTestLogins } from './addDevMenuTestLogins';
import { createDevMenuAdService } from './createDevMenuAdService';
import { createDevMenuEntitlementService } from './createDevMenuEntitlementService';
import { createDevMenuPushService } from './createDevMenuPushService';

const serverUrl = process.env.PORTSIDE_SERVER_URL || 'http://localhost:8000';

registerApp({
  ...createNativeServices({ serverUrl }),
  ads: createDevMenuAdService(),
  entitlements: createDevMenuEntitlementService(),
  push: createDevMenuPushService(),
});

addDevMenuTestLogins(serverUrl);
