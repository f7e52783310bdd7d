import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';

const BAR_COUNT = 21;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;

/** The microphone's last two seconds. Holds its own state, so that levels render nothing else. */
export function LevelMeter({ isListening }) {
  const { recognizer } = useServices();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [levels, setLevels] = useState(() => Array(BAR_COUNT).fill(0));

  useEffect(() => {
    if (!isListening || isMotionReduced) {
      return undefined;
    }
    return recognizer.onLevel(level => setLevels(previous => [...previous.slice(1), level]));
  }, [recognizer, isListening, isMotionReduced]);

  const backgroundColor = isListening ? colors.primary : colors.border;
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => {
        const taper = Math.sin((Math.PI * (index + 1)) / (BAR_COUNT + 1));
        const height = MIN_BAR_HEIGHT + level * taper * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 4 },
  bar: { width: 4, borderRadius: 2 },
});
