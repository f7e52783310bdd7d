import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { SIZES } from '../theme/tokens';
import { Touchable } from './Touchable';

export function IconButton({
  icon: Icon,
  label,
  color = 'textSecondary',
  size = 20,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={size} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
