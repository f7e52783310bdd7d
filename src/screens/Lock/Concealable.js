import { StyleSheet, View } from 'react-native';

/** Hides `children` from sight, touch and screen readers, and keeps their state. */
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
  concealed: { opacity: 0, pointerEvents: 'none' },
});
