import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { createFakeServices } from '../fakes';
import { API_BASE_URL } from './apiBaseUrl';
import { BrowserPdfView, downloadToBlob } from './browserDocuments';
import { blockRequestsWhileOffline } from './browserNetwork';
import { BROWSER_PASSKEYS } from './browserPasskeys';
import { BROWSER_SECRET_STORAGE, BROWSER_SIGNER } from './browserSecrets';

const WORD_INTERVAL_MS = 220;

export function renderPhoneApp() {
  const { services, controls } = createFakeServices({
    apiBaseUrl: API_BASE_URL,
    storage: AsyncStorage,
    secretStorage: BROWSER_SECRET_STORAGE,
    signer: BROWSER_SIGNER,
    passkeys: BROWSER_PASSKEYS,
    wordIntervalMs: WORD_INTERVAL_MS,
    downloadFile: downloadToBlob,
    PdfView: BrowserPdfView,
  });
  blockRequestsWhileOffline(services.network, controls);

  // The control panel and the end-to-end tests drive the fakes through these globals.
  window.phoneControls = controls;
  window.phoneServices = services;
  window.dispatchEvent(new Event('phonecontrolsready'));

  AppRegistry.registerComponent('Stillnote', () => App);
  AppRegistry.runApplication('Stillnote', {
    initialProps: { services },
    rootTag: document.getElementById('root'),
  });
}
