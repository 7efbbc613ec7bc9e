import { DevSettings } from 'react-native';
import { createSocketPushService } from '../src/notifications/createSocketPushService';
import { createFakePushService } from './fakes/createFakePushService';

/** Returns a PushService that also emits a test message from React Native's Dev Menu. */
export function createDevMenuPushService() {
  const pushService = createFakePushService(createSocketPushService());
  DevSettings.addMenuItem('Push: send a test message', () =>
    pushService.emitTestMessage(),
  );
  return pushService;
}
