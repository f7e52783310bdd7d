import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A bottom tab navigator's `tabBar`. Each tab's options hold its `title` and `icon`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          title={descriptors[route.key].options.title ?? route.name}
          icon={descriptors[route.key].options.icon}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

function Tab({ title, icon: Icon, isSelected, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const colorName = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        <Icon size={20} color={colors[colorName]} />
      </View>
      <Text color={colorName} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        {title}
      </Text>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
    capsule: {
      width: 54,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.pill,
    },
    selectedCapsule: { backgroundColor: colors.primaryContainer },
    label: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
  });
