import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/tokens';

/** Secondary actions above a footer's buttons. They give their space to an open keyboard. */
export function ActionRow({ children }) {
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  return isKeyboardVisible ? null : <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    // Keeps the part that overlaps the footer's padding tappable.
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: 2,
    marginBottom: -SPACING.sm,
  },
});
