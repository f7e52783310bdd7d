import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { RADIUS } from '../theme/tokens';
import { getInitials } from '../utils/names';
import { Text } from './Text';

export function Avatar({ name, size = 40 }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        color="primary"
        maxFontSizeMultiplier={1}
        style={[styles.initials, { fontSize: size * 0.35, lineHeight: size * 0.5 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryContainer,
    },
    initials: { fontWeight: '700' },
  });
