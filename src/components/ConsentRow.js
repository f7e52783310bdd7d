import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';

import {
  CONSENT_LABELS,
  CONSENT_STATUS_BADGES,
  describeConsentState,
  getConsentState,
} from '../utils/consents';
import { Badge } from './Badge';
import { ListRow } from './ListRow';

const CONSENT_ICONS = { treatment: HeartHandshake, recording: Mic, aiProcessing: Sparkles };

export function ConsentRow({ kind, consents, now }) {
  const consentState = getConsentState(consents, kind, now);
  const { label, tone } = CONSENT_STATUS_BADGES[consentState.status];
  return (
    <ListRow
      icon={CONSENT_ICONS[kind]}
      tone={tone}
      title={CONSENT_LABELS[kind]}
      subtitle={describeConsentState(consentState)}
      badge={<Badge label={label} tone={tone} />}
    />
  );
}
