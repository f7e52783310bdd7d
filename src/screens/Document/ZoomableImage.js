import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** An image that is pinched to zoom and dragged to pan. */
export function ZoomableImage({ uri, label, onError }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const viewport = useSharedValue({ width: 0, height: 0 });

  function moveBy(changeX, changeY) {
    'worklet';
    const maxX = (viewport.get().width * (scale.get() - 1)) / 2;
    const maxY = (viewport.get().height * (scale.get() - 1)) / 2;
    offset.set({
      x: clamp(offset.get().x + changeX, -maxX, maxX),
      y: clamp(offset.get().y + changeY, -maxY, maxY),
    });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveBy(0, 0);
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveBy(changeX, changeY);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={event => viewport.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.image, transformStyle]}>
          <Image
            source={{ uri }}
            alt={label}
            aria-label={label}
            resizeMode="contain"
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
