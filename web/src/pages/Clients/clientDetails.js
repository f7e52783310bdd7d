import { formatDate } from '../../../../src/utils/dates';
import { formatToday } from '../../isoDates';

const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const MIN_PHONE_DIGIT_COUNT = 6;

export const DETAIL_LABELS = {
  fullName: 'Full name',
  dateOfBirth: 'Date of birth',
  pronouns: 'Pronouns',
  phone: 'Phone',
  email: 'Email',
  emergencyContact: 'Emergency contact',
};

export const MAX_DETAIL_LENGTHS = {
  fullName: 200,
  pronouns: 50,
  phone: 50,
  email: 254,
  emergencyContact: 500,
};

export function formatDetail(details, field) {
  const value = details[field];
  return field === 'dateOfBirth' && value ? formatDate(value) : value;
}

export function validatePhone(phone) {
  const digitCount = phone.replace(/\D/g, '').length;
  return phone.trim() && digitCount < MIN_PHONE_DIGIT_COUNT
    ? 'Enter the whole phone number.'
    : null;
}

export const DETAIL_VALIDATORS = {
  fullName: fullName => (fullName.trim() ? null : 'Enter a name.'),
  dateOfBirth: date =>
    date && (date < EARLIEST_DATE_OF_BIRTH || date > formatToday())
      ? 'Enter a date between 1900 and today.'
      : null,
  phone: validatePhone,
  email: email =>
    email.trim() && !EMAIL_PATTERN.test(email.trim())
      ? 'Enter an email address like name@example.com.'
      : null,
};

export function focusFirstError(form, errors) {
  const [field] = Object.keys(errors);
  if (field) {
    form.getInputNode(field)?.focus();
  }
}

/** Shows the server's validation errors beside their fields; its email check is the stricter. */
export function showFieldErrors(form, error) {
  const fields = (error.details?.fields ?? []).map(({ path }) => path.split('.').at(-1));
  const errors = Object.fromEntries(fields.map(field => [field, 'Please check this.']));
  form.setErrors(errors);
  focusFirstError(form, errors);
}
