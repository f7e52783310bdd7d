import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

export function Skeleton({ rowCount = 4, hasHero = false }) {
  const { SkeletonView } = useServices().components;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const blockStyles = [...(hasHero ? [styles.hero] : []), ...Array(rowCount).fill(styles.row)];
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <SkeletonView backgroundColor={colors.border} isAnimated={!isMotionReduced}>
        {blockStyles.map((style, index) => (
          <View key={index} style={style} />
        ))}
      </SkeletonView>
    </View>
  );
}

// Plain objects: the skeleton library reads each child's dimensions from its style.
const block = { width: '100%', marginBottom: SPACING.md, borderRadius: RADIUS.card };
const styles = { hero: { ...block, height: 200 }, row: { ...block, height: 64 } };
