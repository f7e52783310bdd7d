import { createFakeAppState } from './appState';
import { createFakeBiometrics, PLAIN_TEXT_SIGNER } from './biometrics';
import { createFakeDocumentFiles } from './documentFiles';
import { createFakeKeychain } from './keychain';
import { createFakeLinks } from './links';
import { createFakeNetwork } from './network';
import { createFakePermissions } from './permissions';
import { createFakeRecognizer } from './recognizer';
import { createMemoryStorage } from './storage';
import { FakePdfView, FakeSkeletonView } from './views';

const UNSUPPORTED_PASSKEYS = { isSupported: () => false, getAssertion: async () => null };

/**
 * Builds a stand-in for every device capability, and the controls that drive them.
 * The defaults suit Jest; the preview passes browser implementations.
 */
export function createFakeServices({
  apiBaseUrl = 'https://api.example.com',
  storage = createMemoryStorage(),
  secretStorage = createMemoryStorage(),
  signer = PLAIN_TEXT_SIGNER,
  passkeys = UNSUPPORTED_PASSKEYS,
  wordIntervalMs = null,
  downloadFile = async ({ url }) => `file:///documents/${encodeURIComponent(url)}`,
  PdfView = FakePdfView,
} = {}) {
  const appState = createFakeAppState();
  const biometrics = createFakeBiometrics(signer);
  const documentFiles = createFakeDocumentFiles(downloadFile);
  const links = createFakeLinks();
  const network = createFakeNetwork();
  const permissions = createFakePermissions({
    onOpenSettings: () => links.service.openUrl('app-settings:'),
  });
  const recognizer = createFakeRecognizer({ wordIntervalMs });
  let isKeptAwake = false;

  return {
    services: {
      apiBaseUrl,
      storage,
      passkeys,
      keychain: createFakeKeychain(secretStorage),
      appState: appState.service,
      biometrics: biometrics.service,
      documentFiles: documentFiles.service,
      links: links.service,
      network: network.service,
      permissions: permissions.service,
      recognizer: recognizer.service,
      device: {
        getDeviceId: async () => 'preview-device',
        getDeviceName: async () => 'Preview phone',
      },
      keepAwake: {
        activate() {
          isKeptAwake = true;
        },
        deactivate() {
          isKeptAwake = false;
        },
      },
      privacyCover: { hide() {} },
      components: { PdfView, SkeletonView: FakeSkeletonView },
    },
    controls: {
      ...appState.controls,
      ...biometrics.controls,
      ...documentFiles.controls,
      ...links.controls,
      ...network.controls,
      ...permissions.controls,
      recognizer: recognizer.controls,
      setSpeechAvailability: recognizer.controls.setAvailability,
      receiveCall: () => recognizer.controls.emitInterruption('call'),
      isKeptAwake: () => isKeptAwake,
    },
  };
}
