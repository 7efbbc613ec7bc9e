import { AppRegistry } from 'react-native';
import App from '../App';
import appManifest from '../app.json';
import { startRuntime } from './runtime';

/** Starts the runtime outside React, because playback also runs with no UI. */
export function registerApp(services) {
  startRuntime(services);
  AppRegistry.registerComponent(appManifest.name, () => App);
}
