import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS, SIZES, SPACING } from '../theme/tokens';
import { Banner } from './Banner';

// The height of a footer, which is also enough to clear the tab bar.
const BOTTOM_BAR_CLEARANCE = SIZES.crisisButton + SPACING.xl;

/** Sits above the footer or tab bar, beside the floating crisis button. */
export function Toast({ message, tone }) {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}
    >
      <Banner
        message={message}
        tone={tone}
        icon={tone === 'success' ? CircleCheck : CircleAlert}
        style={styles.banner}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg + SIZES.crisisButton + SPACING.md,
    pointerEvents: 'none',
  },
  banner: { minHeight: 48, boxShadow: SHADOWS.floating },
});
