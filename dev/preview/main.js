// The browser preview's entry point.
import { AppRegistry } from 'react-native';
import appManifest from '../../app.json';
import { openLinkPath } from '../../src/navigation/links';
import { registerApp } from '../../src/registerApp';
import { switchSession } from '../switchSession';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();
services.files.restoreFiles().finally(() => {
  registerApp(services);
  AppRegistry.runApplication(appManifest.name, {
    rootTag: document.getElementById('root'),
  });
});

/** What the control panel and the Chromium tests can do from outside the app. */
window.preview = {
  services,
  openLinkPath,
  switchSession,
};
