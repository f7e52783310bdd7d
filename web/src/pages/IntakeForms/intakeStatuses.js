import { formatDate } from '../../../../src/utils/dates';

export const INTAKE_STATUSES = {
  sent: { label: 'Link created', color: 'neutral' },
  received: { label: 'To review', color: 'primary' },
  accepted: { label: 'Accepted', color: 'success' },
  dismissed: { label: 'Dismissed', color: 'neutral' },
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
