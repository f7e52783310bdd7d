// Stand-ins for the native half of each library, so that tests run the libraries' own JavaScript.
// The results follow each library's Objective-C and Java sources.
import { randomBytes } from 'node:crypto';

import { Platform } from 'react-native';

function createEventEmitter() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  subscribe.emit = value => listeners.forEach(listener => listener(value));
  return subscribe;
}

function createRecognizerModule() {
  return {
    getAvailability: jest.fn(async () => 'ready'),
    downloadModel: jest.fn(async () => {}),
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    onResult: createEventEmitter(),
    onAmplitude: createEventEmitter(),
    onDownloadProgress: createEventEmitter(),
    onEnd: createEventEmitter(),
  };
}

function createBiometricsModule() {
  return {
    isSensorAvailable: jest.fn(async () => ({
      available: true,
      biometryType: Platform.select({ ios: 'FaceID', android: 'Biometrics' }),
    })),
    createKeys: jest.fn(async () => ({ publicKey: 'public-key' })),
    deleteKeys: jest.fn(async () => ({ keysDeleted: true })),
    biometricKeysExist: jest.fn(async () => ({ keysExist: true })),
    createSignature: jest.fn(async ({ payload }) => ({
      success: true,
      signature: `signed:${payload}`,
    })),
    simplePrompt: jest.fn(async () => ({ success: true })),
  };
}

function createKeychainModule() {
  const items = new Map();
  return {
    items,
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      items.set(service, { service, username, password });
      return { service, storage: 'keychain' };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
      items.delete(service);
      return true;
    }),
    getAllGenericPasswordServices: jest.fn(async () => [...items.keys()]),
  };
}

function createStorageModule() {
  const rows = new Map();
  return {
    rows,
    legacy_multiGet: jest.fn(async keys => keys.map(key => [key, rows.get(key) ?? null])),
    legacy_multiSet: jest.fn(async pairs => pairs.forEach(([key, value]) => rows.set(key, value))),
    legacy_multiRemove: jest.fn(async keys => keys.forEach(key => rows.delete(key))),
    legacy_getAllKeys: jest.fn(async () => [...rows.keys()]),
  };
}

function createPermissionsModule() {
  const results = new Map();
  const getResult = permission => results.get(permission) ?? 'denied';
  return {
    results,
    check: jest.fn(async permission => getResult(permission)),
    checkMultiple: jest.fn(async permissions =>
      Object.fromEntries(permissions.map(permission => [permission, getResult(permission)])),
    ),
    request: jest.fn(async permission => {
      results.set(permission, 'granted');
      return 'granted';
    }),
    openSettings: jest.fn(async () => {}),
  };
}

function createBlobUtilModule() {
  const paths = new Set();
  const findPaths = prefix => [...paths].filter(path => path.startsWith(prefix));
  const response = { error: null, status: 200 };
  return {
    paths,
    response,
    getConstants: () => ({ CacheDir: '/cache' }),
    fetchBlob: jest.fn((options, _taskId, _method, _url, _headers, _body, callback) => {
      // The file is created before the status or a network failure is known.
      paths.add(options.path);
      const { error, status } = response;
      setImmediate(callback, error, 'path', options.path, { status });
    }),
    fetchBlobForm: jest.fn(),
    exists: (path, callback) => callback(findPaths(path).length > 0, false),
    unlink(path, callback) {
      findPaths(path).forEach(match => paths.delete(match));
      callback(null);
    },
    addListener() {},
    removeListeners() {},
  };
}

export function createNativeModules() {
  return {
    Recognizer: createRecognizerModule(),
    PrivacyCover: { hide: jest.fn() },
    Passkey: { get: jest.fn() },
    ReactNativeBiometrics: createBiometricsModule(),
    ReactNativeBlobUtil: createBlobUtilModule(),
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNAsyncStorage: createStorageModule(),
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      addListener() {},
      removeListeners() {},
    },
    RNDeviceInfo: {
      model: Platform.select({ ios: 'iPhone 17', android: 'Pixel 10' }),
      getUniqueId: async () => 'device-id',
      addListener() {},
      removeListeners() {},
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNKeychainManager: createKeychainModule(),
    RNPermissions: createPermissionsModule(),
  };
}
