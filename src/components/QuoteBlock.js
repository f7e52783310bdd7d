import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export function QuoteBlock({ text, caption, trailing }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.block}>
      <View style={styles.content}>
        <Text>{`“${text}”`}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    block: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    content: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  });
