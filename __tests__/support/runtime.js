import WebSocket from 'ws';
import { createFixtureClient } from '../../dev/createFixtureClient';
import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSimulatedAudioPlayer } from '../../dev/fakes/createSimulatedAudioPlayer';
import { InertWebView } from '../../dev/fakes/InertWebView';
import { startRuntime } from '../../src/runtime';
import { startSession } from '../../src/session/authentication';

const serverUrl = process.env.TEST_SERVER_URL;

export const fixtures = createFixtureClient(serverUrl);

let stopRuntime = null;

/** Stops the app as the system does when it kills the process. Storage remains. */
function stopApp() {
  stopRuntime?.();
  stopRuntime = null;
}

afterEach(stopApp);

/** Returns the services of a phone on which the app has never run. */
export function createTestServices(overrides) {
  return {
    ...createFakeServices({
      serverUrl,
      network: createFakeNetwork({ fetch, WebSocket }),
      storage: createMemoryStorage(),
      secureStorage: createMemoryStorage(),
    }),
    audioPlayer: createSimulatedAudioPlayer(),
    WebView: InertWebView,
    ...overrides,
  };
}

/** Starts the app with no UI. Pass the same services again to restart it. */
export async function startApp({
  session,
  services = createTestServices(),
} = {}) {
  stopApp();
  stopRuntime = await startRuntime(services);
  if (session) {
    await startSession(session);
  }
  return services;
}
