import Animated from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

const PULSE_STYLE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

// The library sizes its shimmer with StyleSheet.absoluteFillObject, which React Native has
// removed. The shimmer would be invisible, so it is off and the placeholder pulses.
export function SkeletonView({ children, backgroundColor, isAnimated }) {
  return (
    <Animated.View style={isAnimated ? PULSE_STYLE : null}>
      <SkeletonPlaceholder backgroundColor={backgroundColor} speed={0}>
        {children}
      </SkeletonPlaceholder>
    </Animated.View>
  );
}
