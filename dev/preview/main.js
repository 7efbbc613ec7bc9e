// The browser preview's entry point. app.html?fontScale=2 shows 200% text.
import { AppRegistry } from 'react-native';
import appManifest from '../../app.json';
import { openLinkPath } from '../../src/navigation/links';
import { registerApp } from '../../src/registerApp';
import { switchSession } from '../switchSession';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';

const rootElement = document.getElementById('root');
const fontScale = new URLSearchParams(window.location.search).get('fontScale');
if (fontScale) {
  emulateFontScale({ rootElement, fontScale: Number(fontScale) });
}

const services = createPreviewServices();
services.files.restoreFiles().finally(() => {
  registerApp(services);
  AppRegistry.runApplication(appManifest.name, { rootTag: rootElement });
});

/** What the control panel and the Chromium tests can do from outside the app. */
window.preview = {
  services,
  openLinkPath,
  switchSession,
};
