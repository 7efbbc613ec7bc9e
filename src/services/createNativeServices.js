import { Appearance } from 'react-native';
import { sponsorAdService } from '../ads/sponsorAdService';
import { createSocketPushService } from '../notifications/createSocketPushService';
import { createAudioPlayer } from './audioPlayer';
import { device } from './device';
import { entitlementService } from './entitlementService';
import { files } from './files';
import { keychain } from './keychain';
import { location } from './location';
import { createMap } from './map';
import { createNetwork } from './network';
import { createStorage } from './storage';
import { VideoPlayer } from './VideoPlayer';
import { WebView } from './WebView';

export function createNativeServices({ serverUrl }) {
  return {
    serverUrl,
    ads: sponsorAdService,
    appearance: Appearance,
    audioPlayer: createAudioPlayer(),
    device,
    entitlements: entitlementService,
    files,
    keychain,
    location,
    map: createMap(),
    network: createNetwork({ serverUrl }),
    push: createSocketPushService(),
    storage: createStorage(),
    VideoPlayer,
    WebView,
  };
}
