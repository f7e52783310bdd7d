import { getAge } from './dates';
import { formatCount } from './plural';

/** 'she/her · 47 years', without whichever part is unknown. */
export function describeClient({ pronouns, dateOfBirth }, now) {
  const age = dateOfBirth && formatCount(getAge(dateOfBirth, now), 'year');
  return [pronouns, age].filter(Boolean).join(' · ');
}
