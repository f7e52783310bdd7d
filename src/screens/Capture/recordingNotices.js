import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EarOff from 'lucide-react-native/icons/ear-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Timer from 'lucide-react-native/icons/timer';

import { LIMIT_WARNING_MS, MAX_RECORDING_MS } from '../../services/recording/recordingController';
import { formatCount } from '../../utils/plural';

const INTERRUPTION_MESSAGES = {
  call: 'A call paused the recording. Everything before it is saved. Tap Resume to carry on.',
  background:
    'Recording paused when you left Stillnote. Everything is saved. Tap Resume to carry on.',
  microphoneLost: 'The microphone was disconnected. Everything is saved. Tap Resume to carry on.',
  permission: 'Microphone access was turned off. Everything is saved. Resume, or type your notes.',
  language: 'The speech model isn’t available. Everything is saved. Resume, or type your notes.',
  engine: 'Speech recognition stopped working. Everything is saved. Resume, or type your notes.',
};

/** The banners above the timer, as Banner props. */
export function getRecordingNotices({ recording, note, isAtLimit }) {
  const { status, signal, interruptionReason, elapsedMs } = recording;
  const remainingMinutes = Math.max(1, Math.ceil((MAX_RECORDING_MS - elapsedMs) / 60000));
  const isReopened = status === 'ready' && Boolean(note?.recordingStartedAt);

  return [
    isAtLimit && {
      icon: Timer,
      message: 'Recording stopped at the 120-minute limit. The transcript is saved.',
    },
    status === 'listening' &&
      elapsedMs >= LIMIT_WARNING_MS && {
        icon: Timer,
        message: `Recording stops in ${formatCount(remainingMinutes, 'minute')}, at the 120-minute limit.`,
      },
    status === 'paused' &&
      interruptionReason && { icon: MicOff, message: INTERRUPTION_MESSAGES[interruptionReason] },
    isReopened && {
      icon: MicOff,
      tone: 'primary',
      message:
        'This recording wasn’t finished. What was said is saved. Resume it, or tap Stop to finish.',
    },
    signal === 'silent' && {
      icon: EarOff,
      message:
        'No speech heard for a minute. Still listening. If you’re talking, move the phone closer.',
    },
    note?.refusal && {
      icon: CloudAlert,
      message:
        'The server hasn’t accepted this note. It’s safe on this phone, and you’ll see why after Stop.',
    },
  ].filter(Boolean);
}
