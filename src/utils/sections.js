export const SECTIONS = [
  { key: 'presentingConcerns', label: 'Presenting concerns' },
  { key: 'sessionContent', label: 'Session content' },
  { key: 'interventions', label: 'Interventions' },
  { key: 'risk', label: 'Risk' },
  { key: 'plan', label: 'Plan' },
];

export const MAX_SECTION_LENGTH = 20000;

export function getSectionLabel(sectionKey) {
  return SECTIONS.find(({ key }) => key === sectionKey).label;
}

export function createEmptySections() {
  return Object.fromEntries(SECTIONS.map(({ key }) => [key, '']));
}

export function isSummaryEmpty(sections) {
  return SECTIONS.every(({ key }) => sections[key].trim() === '');
}
