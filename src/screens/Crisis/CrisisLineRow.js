import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';

export function CrisisLineRow({ line: { label, phone }, isEmergency = false, onCall }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = isEmergency ? 'danger' : undefined;
  return (
    <Touchable
      aria-label={`Call ${label}, ${phone}`}
      onPress={() => onCall(phone)}
      style={[styles.row, isEmergency && styles.emergencyRow]}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {isEmergency ? `${label} · ${phone}` : label}
        </Text>
        <Text variant="secondary" color={color}>
          {isEmergency ? 'If a life is in danger' : phone}
        </Text>
      </View>
      <View style={[styles.icon, isEmergency && styles.emergencyIcon]}>
        <Phone size={20} color={isEmergency ? colors.dangerContainer : colors.primary} />
      </View>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: 14,
      paddingVertical: 10,
    },
    emergencyRow: {
      paddingVertical: 14,
      borderRadius: RADIUS.card,
      backgroundColor: colors.dangerContainer,
    },
    text: { flex: 1 },
    icon: {
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryContainer,
    },
    emergencyIcon: { backgroundColor: colors.danger },
  });
