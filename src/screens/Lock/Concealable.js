import { StyleSheet, View } from 'react-native';

/**
 * Hides `children` from sight and from screen readers, and keeps their state. The caller's overlay
 * takes the touches: `pointerEvents` would blur a field during iOS's Password AutoFill prompt.
 */
export function Concealable({ isConcealed, children }) {
  return (
    <View
      collapsable={false}
      aria-hidden={isConcealed}
      style={[styles.content, isConcealed && styles.concealed]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  concealed: { opacity: 0 },
});
