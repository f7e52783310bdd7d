import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { SPACING } from '../theme/tokens';
import { CrisisButton } from './CrisisButton';

/** A screen's main actions, with the crisis button in its own slot beside them. */
export function ScreenFooter({ accessory, bottomInset, isPlain, onLayout, children }) {
  const styles = useStyles(createStyles);
  const actions = children.type === Fragment ? children.props.children : children;
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, !isPlain && styles.raised, { paddingBottom: bottomInset }]}
    >
      {accessory}
      <View style={styles.row}>
        <View style={styles.actions}>
          {Children.map(actions, action => action && <View style={styles.action}>{action}</View>)}
        </View>
        <CrisisButton />
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    footer: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
    raised: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, paddingVertical: 10 },
    actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingBottom: 2 },
    action: { flexGrow: 1, maxWidth: '100%' },
  });
