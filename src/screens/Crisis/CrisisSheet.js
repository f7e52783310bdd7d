import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../context/ThemeContext';
import { selectCrisisLines } from '../../store/crisisSlice';
import { SPACING } from '../../theme/tokens';
import { CrisisLineRow } from './CrisisLineRow';

const EMERGENCY_NUMBER = '000';
const ANIMATION_DURATION_MS = 180;

// The library needs a height before layout. The list scrolls if this estimate is short.
const HEIGHT_WITHOUT_LINES = 184;
const LINE_HEIGHT = 65;
const MIN_TOP_GAP = 48;

function useSheetHeight(lineCount) {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentHeight = (HEIGHT_WITHOUT_LINES + lineCount * LINE_HEIGHT) * Math.max(fontScale, 1);
  return Math.min(contentHeight + insets.bottom, height - insets.top - MIN_TOP_GAP);
}

/** Opens when mounted. */
export function CrisisSheet({ onClose }) {
  const { links } = useServices();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const lines = useSelector(selectCrisisLines);
  const height = useSheetHeight(lines.length);
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const sheetRef = useRef(null);
  const [undialledNumber, setUndialledNumber] = useState(null);

  useEffect(() => sheetRef.current.open(), []);

  async function callLine(phone) {
    const isDialled = await links.dialNumber(phone);
    setUndialledNumber(isDialled ? null : phone);
  }

  const closeSheet = () => sheetRef.current.close();
  const emergencyLine = lines.find(line => line.phone === EMERGENCY_NUMBER);
  const supportLines = lines.filter(line => line !== emergencyLine);

  return (
    <BottomSheet
      ref={sheetRef}
      height={height}
      openDuration={duration}
      closeDuration={duration}
      draggable
      closeOnPressBack
      onClose={onClose}
      customModalProps={{ statusBarTranslucent: true, navigationBarTranslucent: true }}
      customStyles={{
        wrapper: styles.scrim,
        container: [styles.sheet, { maxHeight: height }],
        draggableIcon: styles.handle,
      }}
    >
      <View
        aria-modal
        onAccessibilityEscape={closeSheet}
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <View style={styles.heading}>
          <Text variant="heading">Crisis lines</Text>
          {undialledNumber ? (
            <Banner
              icon={PhoneOff}
              message={`This device can’t make calls. Dial ${undialledNumber} from another phone.`}
              style={styles.banner}
            />
          ) : (
            <Text variant="secondary" maxFontSizeMultiplier={1.3}>
              Tap to call. 000 may work without your carrier’s signal.
            </Text>
          )}
        </View>
        <ScrollView contentContainerStyle={styles.lines}>
          {emergencyLine && <CrisisLineRow line={emergencyLine} isEmergency onCall={callLine} />}
          <ListCard>
            {supportLines.map((line, index) => (
              <CrisisLineRow key={index} line={line} onCall={callLine} />
            ))}
          </ListCard>
        </ScrollView>
        <Button label="Close" variant="tonal" onPress={closeSheet} />
      </View>
    </BottomSheet>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    sheet: {
      borderTopLeftRadius: SPACING.xl,
      borderTopRightRadius: SPACING.xl,
      backgroundColor: colors.surface,
    },
    handle: { width: 40, backgroundColor: colors.border },
    content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
    heading: { gap: 2 },
    banner: { marginTop: SPACING.xs },
    lines: { gap: SPACING.md },
  });
