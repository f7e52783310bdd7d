import { formatDate } from '../../../../src/utils/dates';

export const INTAKE_STATUSES = {
  sent: { label: 'Link created', tone: 'neutral' },
  received: { label: 'To review', tone: 'primary' },
  accepted: { label: 'Accepted', tone: 'success' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
};

export function hasAnswers(form) {
  return form.submittedAt !== null;
}

export function isLinkExpired(form) {
  return !hasAnswers(form) && new Date(form.expiresAt) <= Date.now();
}

export function describeIntakeForm(form) {
  if (hasAnswers(form)) {
    return `Received ${formatDate(form.submittedAt)}`;
  }
  return `${isLinkExpired(form) ? 'Expired' : 'Expires'} ${formatDate(form.expiresAt)}`;
}
