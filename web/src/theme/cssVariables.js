import { DARK_COLORS, getToneColors, LIGHT_COLORS } from '../../../src/theme/colors';

const COLOR_NAMES = ['primary', 'success', 'warning', 'danger', 'neutral'];

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function mixColors(baseColor, mixedColor, percentage) {
  return `color-mix(in srgb, ${baseColor}, ${mixedColor} ${percentage}%)`;
}

function buildMantineColorVariables(name, palette) {
  const { foreground: color, background: container } = getToneColors(palette, name);
  const prefix = `--mantine-color-${name}`;
  return [
    [`${prefix}-text`, color],
    [`${prefix}-filled`, color],
    [`${prefix}-filled-hover`, mixColors(color, palette.text, 15)],
    [`${prefix}-light`, container],
    [`${prefix}-light-hover`, mixColors(container, palette.surface, 35)],
    [`${prefix}-light-color`, color],
    [`${prefix}-outline`, color],
    [`${prefix}-outline-hover`, container],
  ];
}

function buildSchemeVariables(palette) {
  return {
    ...Object.fromEntries(
      Object.entries(palette).map(([name, value]) => [
        `--color-${convertToKebabCase(name)}`,
        value,
      ]),
    ),
    ...Object.fromEntries(COLOR_NAMES.flatMap(name => buildMantineColorVariables(name, palette))),
    '--mantine-primary-color-contrast': palette.onPrimary,
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-bright': palette.text,
    '--mantine-color-dimmed': palette.textSecondary,
    '--mantine-color-placeholder': palette.textSecondary,
    '--mantine-color-anchor': palette.primary,
    '--mantine-color-error': palette.danger,
    '--mantine-color-default': palette.surface,
    '--mantine-color-default-hover': palette.background,
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.border,
    '--mantine-color-disabled': palette.border,
    '--mantine-color-disabled-color': palette.textSecondary,
  };
}

/** Maps the phone app's palettes onto Mantine's variables and exposes each as `--color-<token>`. */
export function resolveCssVariables() {
  return {
    variables: {},
    light: buildSchemeVariables(LIGHT_COLORS),
    dark: buildSchemeVariables(DARK_COLORS),
  };
}
