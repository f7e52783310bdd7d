import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const SPEECH_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

async function checkSpeechPermission() {
  const results = Object.values(await checkMultiple(SPEECH_PERMISSIONS));
  const missingResults = results.filter(result => result !== RESULTS.GRANTED);
  if (missingResults.length === 0) {
    return 'granted';
  }
  // The library's DENIED means that the system prompt can still be shown.
  return missingResults.every(result => result === RESULTS.DENIED) ? 'undetermined' : 'denied';
}

async function requestSpeechPermission() {
  for (const permission of SPEECH_PERMISSIONS) {
    if ((await request(permission)) !== RESULTS.GRANTED) {
      return 'denied';
    }
  }
  return 'granted';
}

export const permissions = {
  checkSpeechPermission,
  requestSpeechPermission,
  openSettings: () => openSettings('application'),
};
