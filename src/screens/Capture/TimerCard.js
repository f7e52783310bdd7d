import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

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

export function TimerCard({ status, signal, elapsedMs }) {
  const { colors } = useTheme();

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
    <Card style={styles.card}>
      <View aria-live="polite">
        <Badge {...STATUS_BADGES[status]} />
      </View>
      <Text
        role="timer"
        color={status === 'listening' ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {formatOffset(elapsedMs)}
      </Text>
      <LevelMeter key={status} isListening={status === 'listening'} />
      <View style={styles.privacy}>
        <ShieldCheck size={15} color={colors.textSecondary} />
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
  privacy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
