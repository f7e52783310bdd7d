import { colorsTuple, createTheme, defaultVariantColorsResolver, rem } from '@mantine/core';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/theme/colors';
import { RADIUS, TYPOGRAPHY } from '../../../src/theme/tokens';
import classes from './components.module.css';

const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";
const ON_PRIMARY = 'var(--color-on-primary)';

function resolveVariantColors(input) {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: ON_PRIMARY } : colors;
}

function getHeadingSize({ fontSize, lineHeight }) {
  return { fontSize: rem(fontSize), lineHeight: String(lineHeight / fontSize) };
}

function buildMediumSizeDefaults(names) {
  return Object.fromEntries(names.map(name => [name, { defaultProps: { size: 'md' } }]));
}

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  fontSizes: {
    xs: rem(TYPOGRAPHY.caption.fontSize),
    sm: rem(TYPOGRAPHY.secondary.fontSize),
    md: rem(TYPOGRAPHY.body.fontSize),
    lg: rem(TYPOGRAPHY.title.fontSize),
    xl: rem(TYPOGRAPHY.heading.fontSize),
  },
  headings: {
    fontFamily: FONT_FAMILY,
    fontWeight: '800',
    sizes: {
      h1: getHeadingSize(TYPOGRAPHY.display),
      h2: getHeadingSize(TYPOGRAPHY.section),
      h3: getHeadingSize(TYPOGRAPHY.bodyStrong),
    },
  },
  radius: {
    xs: rem(6),
    sm: rem(8),
    md: rem(RADIUS.input),
    lg: rem(RADIUS.button),
    xl: rem(RADIUS.card),
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  black: LIGHT_COLORS.text,
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  colors: {
    // resolveCssVariables supplies each of these colours for both schemes.
    primary: colorsTuple(LIGHT_COLORS.primary),
    success: colorsTuple(LIGHT_COLORS.success),
    warning: colorsTuple(LIGHT_COLORS.warning),
    danger: colorsTuple(LIGHT_COLORS.danger),
    neutral: colorsTuple(LIGHT_COLORS.textSecondary),
    // Mantine's own stylesheets draw text, borders and surfaces from these two scales.
    gray: [
      ...Array(2).fill(LIGHT_COLORS.background),
      ...Array(2).fill(LIGHT_COLORS.border),
      'var(--color-control-border)',
      ...Array(3).fill(LIGHT_COLORS.textSecondary),
      ...Array(2).fill(LIGHT_COLORS.text),
    ],
    dark: [
      DARK_COLORS.text,
      ...Array(3).fill(DARK_COLORS.textSecondary),
      ...Array(2).fill(DARK_COLORS.border),
      ...Array(2).fill(DARK_COLORS.surface),
      ...Array(2).fill(DARK_COLORS.background),
    ],
  },
  components: {
    ...buildMediumSizeDefaults([
      'Autocomplete',
      'FileInput',
      'NativeSelect',
      'NumberInput',
      'Select',
      'Textarea',
      'TextInput',
    ]),
    PasswordInput: {
      defaultProps: {
        size: 'md',
        visibilityToggleButtonProps: {
          'aria-label': 'Show or hide password',
          tabIndex: 0,
        },
      },
    },
    ActionIcon: {
      defaultProps: { size: 44, radius: 'lg', variant: 'subtle' },
    },
    Avatar: { defaultProps: { color: 'primary' } },
    Badge: {
      defaultProps: { variant: 'light' },
      classNames: { root: classes.badge },
    },
    Button: {
      defaultProps: { size: 'md', radius: 'lg' },
      classNames: { root: classes.button, loader: classes.buttonLoader },
    },
    Card: {
      defaultProps: { radius: 'xl', padding: 'lg' },
      classNames: { root: classes.card },
    },
    Checkbox: {
      defaultProps: { size: 'md', radius: 'xs', iconColor: ON_PRIMARY },
      classNames: { input: classes.choice, description: classes.choiceDescription },
    },
    Radio: {
      defaultProps: { size: 'md', iconColor: ON_PRIMARY },
      classNames: { radio: classes.choice, description: classes.choiceDescription },
    },
    Drawer: {
      defaultProps: { closeButtonProps: { 'aria-label': 'Close', size: 44, iconSize: 20 } },
    },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
      classNames: {
        label: classes.inputLabel,
        description: classes.inputDescription,
      },
    },
    Menu: {
      defaultProps: { shadow: 'md', position: 'bottom-end' },
      classNames: { item: classes.menuItem },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close', size: 44, iconSize: 20 },
      },
      classNames: { title: classes.modalTitle, header: classes.modalHeader },
    },
    Notification: {
      defaultProps: { closeButtonProps: { 'aria-label': 'Dismiss' } },
      classNames: {
        root: classes.notification,
        icon: classes.notificationIcon,
        description: classes.notificationText,
      },
    },
    SegmentedControl: {
      defaultProps: { color: 'primary', radius: 'lg', withItemsBorders: false },
      classNames: { root: classes.segments, label: classes.segmentLabel },
    },
    Table: {
      defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' },
      classNames: { table: classes.table, th: classes.tableHeading },
    },
    Tabs: { classNames: { tab: classes.tab } },
  },
});
