/** Shown until a practice's own list is available. */
export const DEFAULT_CRISIS_LINES = [
  { label: 'Emergency', phone: '000' },
  { label: 'Lifeline', phone: '13 11 14' },
  { label: 'Suicide Call Back Service', phone: '1300 659 467' },
  { label: '13YARN', phone: '13 92 76' },
  { label: 'Kids Helpline', phone: '1800 55 1800' },
  { label: 'Beyond Blue', phone: '1300 22 4636' },
  { label: '1800RESPECT', phone: '1800 737 732' },
  { label: 'MensLine', phone: '1300 78 99 78' },
];
