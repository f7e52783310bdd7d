/** In ascending order of risk. */
export const RATINGS = ['none', 'low', 'moderate', 'high'];

export const RATING_LABELS = {
  none: 'None',
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

export const RATING_TONES = {
  none: 'neutral',
  low: 'primary',
  moderate: 'warning',
  high: 'danger',
};
