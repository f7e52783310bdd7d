import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';

import { useOpenCrisisSheet } from '../context/CrisisContext';
import { useStyles, useTheme } from '../context/ThemeContext';
import { RADIUS, SHADOWS, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CrisisButton({ style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const openCrisisSheet = useOpenCrisisSheet();
  return (
    <Touchable
      aria-label="Crisis lines"
      onPress={() => openCrisisSheet()}
      style={[styles.button, !openCrisisSheet && styles.hidden, style]}
    >
      <Phone size={19} color={colors.danger} />
      <Text color="danger" maxFontSizeMultiplier={1.2} style={styles.label}>
        Crisis
      </Text>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    button: {
      width: SIZES.crisisButton,
      height: SIZES.crisisButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.danger,
      backgroundColor: colors.dangerContainer,
      boxShadow: SHADOWS.floating,
    },
    hidden: { opacity: 0 },
    label: { fontSize: 11, lineHeight: 14, fontWeight: '800' },
  });
