import { ActivityIndicator, StyleSheet } from 'react-native';

import { useSinglePress } from '../context/DoubleTapContext';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { background: 'primary', border: 'primary', label: 'onPrimary' },
  tonal: { background: 'primaryContainer', border: 'primaryContainer', label: 'primary' },
  outline: { background: 'surface', border: 'border', label: 'text' },
  danger: { background: 'dangerContainer', border: 'dangerContainer', label: 'danger' },
};

export function Button({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  variant = 'filled',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme();
  const handlePress = useSinglePress(onPress);
  const colorNames = VARIANT_COLORS[variant];
  const labelColor = colors[colorNames.label];
  return (
    <Touchable
      onPress={handlePress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[colorNames.background], borderColor: colors[colorNames.border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={labelColor} />}
      {Icon && !isLoading && <Icon size={20} color={labelColor} />}
      <Text color={colorNames.label} maxFontSizeMultiplier={1.5} isCentered style={styles.label}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={20} color={labelColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '700' },
  disabled: { opacity: 0.45 },
});
