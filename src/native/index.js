import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { getApiBaseUrl } from './apiBaseUrl';
import { appState } from './appState';
import { biometrics } from './biometrics';
import { device } from './device';
import { documentFiles } from './documentFiles';
import { createKeychain } from './keychain';
import { links } from './links';
import { createNetwork } from './network';
import { passkeys } from './passkeys';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { createRecognizer } from './recognizer';
import { SkeletonView } from './SkeletonView';
import NativePrivacyCover from './specs/NativePrivacyCover';

export function createNativeServices({ apiHost }) {
  const apiBaseUrl = getApiBaseUrl({ apiHost, isDebugBuild: __DEV__ });
  return {
    apiBaseUrl,
    // Only the default export is excluded from iOS backups; createAsyncStorage's databases are not.
    storage: AsyncStorage,
    keychain: createKeychain(AsyncStorage),
    biometrics,
    passkeys,
    permissions,
    recognizer: createRecognizer(),
    appState,
    network: createNetwork(apiBaseUrl),
    device,
    links,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    privacyCover: { hide: () => NativePrivacyCover.hide() },
    documentFiles,
    components: { PdfView, SkeletonView },
  };
}
