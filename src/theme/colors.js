export const LIGHT_COLORS = {
  primary: '#1268D3',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F0FE',
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#56657A',
  success: '#15713A',
  successContainer: '#E4F6EA',
  warning: '#8A5A00',
  warningContainer: '#FFF4D6',
  danger: '#C62828',
  dangerContainer: '#FDECEC',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export const DARK_COLORS = {
  primary: '#00E592',
  onPrimary: '#04231A',
  primaryContainer: '#10382F',
  background: '#0D1117',
  surface: '#182230',
  border: '#263242',
  text: '#F8FAFC',
  textSecondary: '#9AA9BD',
  success: '#4ADE80',
  successContainer: '#113824',
  warning: '#FBBF24',
  warningContainer: '#3A2A0A',
  danger: '#FB8A8A',
  dangerContainer: '#40161A',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** @param {'primary' | 'success' | 'warning' | 'danger' | 'neutral'} tone */
export function getToneColors(colors, tone) {
  if (tone === 'neutral') {
    return { foreground: colors.textSecondary, background: colors.background };
  }
  return { foreground: colors[tone], background: colors[`${tone}Container`] };
}
