import { BrowserVideoPlayer } from '../fakes/BrowserVideoPlayer';
import { createBrowserAudioPlayer } from '../fakes/createBrowserAudioPlayer';
import { createBrowserFiles } from '../fakes/createBrowserFiles';
import { createBrowserStorage } from '../fakes/createBrowserStorage';
import { createFakeAdService } from '../fakes/createFakeAdService';
import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeServices } from '../fakes/createFakeServices';
import { IframeWebView } from '../fakes/IframeWebView';

const OFFLINE_KEY = 'preview.isOffline';

export function createPreviewServices() {
  const network = createFakeNetwork({
    fetch: (request, options) => window.fetch(request, options),
    WebSocket,
    isConnected: sessionStorage.getItem(OFFLINE_KEY) !== 'true',
  });
  // Airplane mode outlasts a reload, as it outlasts an app restart.
  network.subscribe(({ isConnected }) =>
    sessionStorage.setItem(OFFLINE_KEY, !isConnected),
  );

  return {
    ...createFakeServices({
      serverUrl: window.location.origin,
      network,
      storage: createBrowserStorage(),
      secureStorage: sessionStorage,
    }),
    ads: createFakeAdService({ mode: 'video' }),
    audioPlayer: createBrowserAudioPlayer(),
    VideoPlayer: BrowserVideoPlayer,
    files: createBrowserFiles(network),
    WebView: IframeWebView,
  };
}
