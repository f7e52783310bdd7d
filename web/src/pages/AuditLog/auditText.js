export const ACTIONS = {
  view: { label: 'View', color: 'neutral' },
  edit: { label: 'Edit', color: 'primary' },
  approve: { label: 'Approve', color: 'success' },
  export: { label: 'Export', color: 'warning' },
  discard: { label: 'Discard', color: 'warning' },
  signIn: { label: 'Sign-in', color: 'neutral' },
};

const DESCRIPTIONS = {
  'approve addendum': 'Added an addendum',
  'approve intakeForm': 'Accepted an intake form',
  'approve note': 'Approved a summary',
  'discard intakeForm': 'Cancelled or dismissed an intake form',
  'discard note': 'Discarded a session note',
  'discard passkey': 'Removed a passkey',
  'discard session': 'Signed out a device',
  'edit appointment': 'Booked or changed an appointment',
  'edit client': 'Saved client details',
  'edit consent': 'Recorded a consent change',
  'edit crisisLines': 'Changed the crisis lines',
  'edit dataKey': 'Rotated the encryption key',
  'edit document': 'Filed a document',
  'edit enrolment': 'Accepted an invitation',
  'edit intakeForm': 'Created an intake link',
  'edit note': 'Saved a session note',
  'edit passkey': 'Added a passkey',
  'edit password': 'Changed their password',
  'edit practice': 'Created the practice',
  'edit riskScreen': 'Saved a risk screen',
  'export auditLog': 'Exported the audit log',
  'export client': 'Exported the client record',
  'export transcript': 'Exported transcripts',
  'signIn session': 'Signed in',
  'view auditLog': 'Viewed the audit log',
  'view client': 'Opened the client record',
  'view clientList': 'Viewed the client list',
  'view document': 'Opened a document',
  'view intakeForm': 'Read an intake form',
  'view note': 'Read a session note',
  'view schedule': 'Viewed their day',
};

// The entityId of these events is a colleague's id.
const TEAM_DESCRIPTIONS = {
  adminRole: 'Changed admin access for',
  deactivation: 'Deactivated',
  invitation: 'Invited',
  lockout: 'Unlocked',
};

const OFFLINE_DELAY_MS = 60_000;

export function describeEvent({ action, entity, entityId, userId }, counsellors) {
  if (entity in TEAM_DESCRIPTIONS) {
    const colleague = counsellors.find(({ id }) => id === entityId);
    return `${TEAM_DESCRIPTIONS[entity]} ${colleague?.displayName ?? 'a colleague'}`;
  }
  if (entity === 'intakeForm' && action === 'edit' && userId === null) {
    return 'Sent their intake form';
  }
  return DESCRIPTIONS[`${action} ${entity}`] ?? `${ACTIONS[action].label}: ${entity}`;
}

export function getActorName({ userName, clientId }) {
  return userName ?? (clientId ? 'The client' : 'Server operator');
}

export function describeDevice({ userId, clientId, deviceName }) {
  if (userId === null) {
    return clientId ? 'Intake link' : 'Server';
  }
  return deviceName || 'Unnamed device';
}

/** Whether a phone queued the event without a connection and sent it later. */
export function isRecordedLate({ at, recordedAt }) {
  return new Date(recordedAt) - new Date(at) > OFFLINE_DELAY_MS;
}
