import { NativeModules } from 'react-native';

import { createNativeModules } from './nativeModules';

// Libraries keep a reference to their module from import time, so each object is reused.
function resetNativeModules() {
  for (const [name, module] of Object.entries(createNativeModules())) {
    NativeModules[name] = Object.assign(NativeModules[name] ?? {}, module);
  }
}

resetNativeModules();
beforeEach(resetNativeModules);
