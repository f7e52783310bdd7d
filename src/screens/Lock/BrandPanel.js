import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Text } from '../../components/Text';
import { useStyles } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';

export function BrandPanel({ testID }) {
  const styles = useStyles(createStyles);
  return (
    <View testID={testID} style={styles.panel}>
      <BrandMark size={72} />
      <Text variant="display">Stillnote</Text>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    panel: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.lg,
      backgroundColor: colors.background,
    },
  });
