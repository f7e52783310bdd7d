import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** '2027-01-12', the format of a date input's value. */
export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function formatToday() {
  return formatIsoDate(Date.now());
}

/** Returns undefined for the years 0002, 0020 and 0202 that an input reports while 2027 is typed. */
export function parseCompleteDate(text = '') {
  const date = parseISO(text);
  return /^(19[7-9]|2[01]\d)\d-/.test(text) && isValid(date) ? date : undefined;
}
