import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS, SPACING } from '../theme/tokens';
import { Banner } from './Banner';

export function Toast({ message, tone }) {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      style={[styles.container, { top: insets.top + SPACING.xs }]}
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
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  banner: { minHeight: 48, boxShadow: SHADOWS.floating },
});
