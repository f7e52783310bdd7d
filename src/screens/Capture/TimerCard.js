import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { formatOffset } from '../../utils/transcript';
import { LevelMeter } from './LevelMeter';

const STATUS_BADGES = {
  ready: { label: 'Ready', tone: 'primary', icon: Mic },
  listening: { label: 'Listening', tone: 'danger', icon: CircleDot },
  paused: { label: 'Paused', tone: 'warning', icon: Pause },
  stopping: { label: 'Saving', tone: 'neutral' },
  stopped: { label: 'Stopped', tone: 'neutral', icon: Check },
};

// Below this window height the full card would leave no room for the transcript.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

export function TimerCard({ status, signal, elapsedMs }) {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;

  if (signal === 'stalled') {
    return (
      <Card role="alert" style={[styles.card, { backgroundColor: colors.warningContainer }]}>
        <TriangleAlert size={32} color={colors.warning} />
        <Text variant="title" color="warning" isCentered>
          Nothing is being transcribed
        </Text>
        <Text color="warning" isCentered>
          Speech recognition has stalled, and Stillnote is restarting it. If this stays, type your
          notes instead.
        </Text>
      </Card>
    );
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View aria-live="polite">
        <Badge {...STATUS_BADGES[status]} />
      </View>
      <Text
        role="timer"
        color={status === 'listening' ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
        style={[styles.time, isCompact && styles.compactTime]}
      >
        {formatOffset(elapsedMs)}
      </Text>
      {!isCompact && <LevelMeter key={status} isListening={status === 'listening'} />}
      <View style={styles.privacy}>
        {!isCompact && (
          <ShieldCheck size={15} color={colors.textSecondary} style={styles.privacyIcon} />
        )}
        <Text variant="caption" style={styles.privacyText}>
          Audio stays on this phone and is never saved
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
  time: { fontSize: 48, lineHeight: 56, fontWeight: '800', fontVariant: ['tabular-nums'] },
  compactCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    padding: SPACING.md,
  },
  compactTime: { fontSize: 32, lineHeight: 40 },
  privacy: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyIcon: { flexShrink: 0 },
  privacyText: { flexShrink: 1 },
});
