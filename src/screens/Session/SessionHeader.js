import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';

const STEPS = ['Session', 'Risk', 'Summary'];

/** The header of the session flow. `step` is one of STEPS. */
export function SessionHeader({ step, ...headerProps }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Header onBack={navigation.goBack} {...headerProps}>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${STEPS.length}: ${step}`}
        style={styles.steps}
      >
        {STEPS.map((label, index) => (
          <View key={label} style={styles.step}>
            <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
            <Text
              variant="caption"
              color={index <= stepIndex ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Header>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    steps: {
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.sm,
    },
    step: { flex: 1, gap: SPACING.xs },
    bar: { height: 3, borderRadius: 2, backgroundColor: colors.border },
    reachedBar: { backgroundColor: colors.primary },
    label: { fontSize: 11, fontWeight: '700' },
  });
