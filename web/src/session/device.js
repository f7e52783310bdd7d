import { v4 as createUuid } from 'uuid';

const DEVICE_ID_KEY = 'stillnote.deviceId';

// Order matters: Edge's user agent also names Chrome and Safari, and Android's names Linux.
const BROWSERS = [
  [/Edg/, 'Edge'],
  [/Firefox|FxiOS/, 'Firefox'],
  [/Chrome|CriOS/, 'Chrome'],
  [/Safari/, 'Safari'],
];
const SYSTEMS = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Android'],
  [/Windows/, 'Windows'],
  [/Macintosh/, 'Mac'],
  [/CrOS/, 'Chromebook'],
  [/Linux/, 'Linux'],
];

function findName(candidates) {
  return candidates.find(([pattern]) => pattern.test(navigator.userAgent))?.[1];
}

export function getDeviceId() {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? createUuid();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** 'Chrome on Windows' */
export function getDeviceName() {
  const browser = findName(BROWSERS) ?? 'Browser';
  const system = findName(SYSTEMS);
  return system ? `${browser} on ${system}` : browser;
}
