import { StyleSheet } from 'react-native';

import { useSinglePress } from '../context/DoubleTapContext';
import { useTheme } from '../context/ThemeContext';
import { SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = 'primary',
  isDisabled = false,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme();
  const handlePress = useSinglePress(onPress);
  return (
    <Touchable
      onPress={handlePress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {Icon && <Icon size={16} color={colors[color]} />}
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, fontSize: 14 },
  disabled: { opacity: 0.45 },
});
