import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

const CODE_LENGTH = 6;

export function CodeInput({ value, isInvalid, onChange, onComplete }) {
  const styles = useStyles(createStyles);

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH) {
      onComplete(digits);
    }
  }

  return (
    <CodeField
      aria-label="6-digit code"
      value={value}
      onChangeText={handleChangeText}
      cellCount={CODE_LENGTH}
      // Authenticator apps copy a code as '123 456'.
      maxLength={CODE_LENGTH + 1}
      autoFocus
      inputMode="numeric"
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isInvalid && styles.invalidCell, isFocused && styles.focusedCell]}
        >
          <Text variant="heading">{symbol}</Text>
        </View>
      )}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    cells: { gap: SPACING.sm },
    cell: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    invalidCell: { borderColor: colors.danger },
    focusedCell: { borderWidth: 2, borderColor: colors.primary },
  });
