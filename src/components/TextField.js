import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useStyles, useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  error,
  trailing,
  autoComplete = 'off',
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, boxStyle, isFocused && styles.focused, error && styles.invalid]}>
        {Icon && <Icon size={18} color={colors.textSecondary} style={styles.icon} />}
        <TextInput
          aria-label={label}
          autoComplete={autoComplete}
          importantForAutofill={autoComplete === 'off' ? 'no' : 'yes'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    icon: { marginLeft: SPACING.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: SPACING.md,
      fontSize: 15,
      color: colors.text,
    },
    multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
  });
