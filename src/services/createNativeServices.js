import { createAudioPlayer } from './audioPlayer';
import { device } from './device';
import { keychain } from './keychain';
import { location } from './location';
import { createNetwork } from './network';
import { createStorage } from './storage';

export function createNativeServices({ serverUrl }) {
  return {
    serverUrl,
    audioPlayer: createAudioPlayer(),
    device,
    keychain,
    location,
    network: createNetwork({ serverUrl }),
    storage: createStorage(),
  };
}
