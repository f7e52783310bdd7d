import AudioLines from 'lucide-react-native/icons/audio-lines';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useSpeechModel } from '../../hooks/useSpeechModel';
import { SPACING } from '../../theme/tokens';

const UNAVAILABLE_BADGE = { label: 'Unavailable', tone: 'neutral' };

const SPEECH_STATES = {
  checking: { subtitle: 'Checking…' },
  ready: { subtitle: 'English (Australia)', badge: { label: 'Ready', tone: 'success' } },
  modelRequired: {
    subtitle: 'Needs a download',
    badge: { label: 'Not ready', tone: 'warning' },
  },
  downloading: {
    subtitle: 'English (Australia)',
    badge: { label: 'Downloading', tone: 'primary' },
  },
  unsupportedSystem: {
    subtitle: 'This phone can’t transcribe on its own. You can type your notes.',
    badge: UNAVAILABLE_BADGE,
  },
  unsupportedLanguage: {
    subtitle: 'This phone has no Australian English. You can type your notes.',
    badge: UNAVAILABLE_BADGE,
  },
};

export function SpeechRow() {
  const { availability, progress, hasDownloadFailed, downloadModel } = useSpeechModel();
  const { subtitle, badge } = SPEECH_STATES[availability ?? 'checking'];
  return (
    <>
      <ListRow
        icon={AudioLines}
        title="On-device speech"
        subtitle={subtitle}
        badge={badge && <Badge {...badge} />}
      />
      {availability === 'modelRequired' && (
        <View style={styles.details}>
          {hasDownloadFailed && (
            <Banner message="The download didn’t finish. Check your connection and try again." />
          )}
          <Button
            label="Download speech model"
            icon={Download}
            variant="tonal"
            onPress={downloadModel}
          />
        </View>
      )}
      {availability === 'downloading' && progress !== null && (
        <View style={styles.details}>
          <ProgressBar progress={progress} label="Speech model download" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: 14 },
});
