import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { getToneColors } from '../theme/colors';

export function IconTile({ icon: Icon, tone = 'primary', size = 40 }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: background }]}>
      <Icon size={size * 0.48} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
