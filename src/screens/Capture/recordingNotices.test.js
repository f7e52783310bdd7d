import {
  createRecordingState,
  LIMIT_WARNING_MS,
} from '../../services/recording/recordingController';
import { getRecordingNotices } from './recordingNotices';

function getMessagesAt(elapsedMs) {
  const recording = { ...createRecordingState(elapsedMs), status: 'listening' };
  return getRecordingNotices({ recording, isAtLimit: false }).map(notice => notice.message);
}

test('there is no warning before 115 minutes', () => {
  expect(getMessagesAt(LIMIT_WARNING_MS - 1)).toEqual([]);
});

test('the warning at 115 minutes names the time that remains', () => {
  expect(getMessagesAt(115 * 60 * 1000)).toEqual([
    'Recording stops in 5 minutes, at the 120-minute limit.',
  ]);
});
