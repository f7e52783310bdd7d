import { StyleSheet, View } from 'react-native';

import { useStyles } from '../context/ThemeContext';
import { RADIUS, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange, isOnBackground, style }) {
  const styles = useStyles(createStyles);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnBackground && styles.trackOnBackground, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textSecondary'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS.input,
      backgroundColor: colors.background,
    },
    trackOnBackground: { backgroundColor: colors.surface },
    option: { flexGrow: 1, minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, padding: 3 },
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 9,
    },
    selectedThumb: { backgroundColor: colors.primary },
  });
