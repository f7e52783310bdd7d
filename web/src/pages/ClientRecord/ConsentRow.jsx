import { Badge } from '@mantine/core';

import {
  CONSENT_LABELS,
  CONSENT_STATUS_BADGES,
  describeConsentState,
  getConsentState,
} from '../../../../src/utils/consents';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { CONSENT_ICONS } from '../../consentIcons';

export function ConsentRow({ kind, consents }) {
  const state = getConsentState(consents, kind, Date.now());
  const badge = CONSENT_STATUS_BADGES[state.status];
  return (
    <ListRow
      leading={<IconTile icon={CONSENT_ICONS[kind]} />}
      title={CONSENT_LABELS[kind]}
      subtitle={describeConsentState(state)}
      trailing={<Badge color={badge.tone}>{badge.label}</Badge>}
    />
  );
}
