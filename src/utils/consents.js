import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';

import { formatDate } from './dates';

const EXPIRY_WARNING_DAYS = 30;

export const CONSENT_KINDS = ['treatment', 'recording', 'aiProcessing'];

export const CONSENT_LABELS = {
  treatment: 'Treatment',
  recording: 'Recording',
  aiProcessing: 'AI drafting',
};

export const CONSENT_STATUS_BADGES = {
  valid: { label: 'Valid', tone: 'success' },
  expiring: { label: 'Expires soon', tone: 'warning' },
  expired: { label: 'Expired', tone: 'warning' },
  revoked: { label: 'Revoked', tone: 'warning' },
  missing: { label: 'Not given', tone: 'neutral' },
};

function isValidAt(consent, time) {
  return !consent.revoked && (consent.expiresAt === null || isAfter(consent.expiresAt, time));
}

export function hasValidConsent(consents, kind, now) {
  return consents.some(consent => consent.kind === kind && isValidAt(consent, now));
}

/**
 * Returns the status of one kind of consent, and the consent that decides it.
 *
 * @param {object[]} consents The client's consents of every kind, newest first.
 */
export function getConsentState(consents, kind, now) {
  const history = consents.filter(consent => consent.kind === kind);
  const warningLimit = addDays(now, EXPIRY_WARNING_DAYS);

  const valid = history.find(consent => isValidAt(consent, warningLimit));
  if (valid) {
    return { status: 'valid', consent: valid };
  }
  const expiring = history.find(consent => isValidAt(consent, now));
  if (expiring) {
    return { status: 'expiring', consent: expiring };
  }
  const [newest] = history;
  if (!newest) {
    return { status: 'missing', consent: null };
  }
  return { status: newest.revoked ? 'revoked' : 'expired', consent: newest };
}

export function describeConsentState({ status, consent }) {
  switch (status) {
    case 'missing':
      return 'No consent on file';
    case 'revoked':
      return `Revoked ${formatDate(consent.revokedAt)}`;
    case 'expired':
      return `Expired ${formatDate(consent.expiresAt)}`;
    default:
      return consent.expiresAt ? `Expires ${formatDate(consent.expiresAt)}` : 'No expiry';
  }
}
