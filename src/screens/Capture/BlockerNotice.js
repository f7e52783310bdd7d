import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../context/ServicesContext';
import { getBlockerContent } from './blockerContent';

/** Says why recording cannot start, with the action that resolves it where there is one. */
export function BlockerNotice({ readiness, client }) {
  const { permissions } = useServices();
  const { blocker, speechModel } = readiness;
  const action = {
    consentUnknown: { label: 'Retry', icon: RefreshCw, onPress: readiness.refreshConsents },
    permissionDenied: {
      label: 'Open Settings',
      icon: Settings,
      onPress: () => permissions.openSettings(),
    },
    modelRequired: { label: 'Download', icon: Download, onPress: speechModel.downloadModel },
  }[blocker];

  return (
    <EmptyState {...getBlockerContent(readiness, client)}>
      {blocker === 'modelRequired' && speechModel.hasDownloadFailed && (
        <Banner
          message="The download didn’t finish. Check your connection and try again."
          style={styles.fullWidth}
        />
      )}
      {blocker === 'downloading' && (
        <View style={styles.fullWidth}>
          <ProgressBar label="Speech model download" progress={speechModel.progress ?? 0} />
        </View>
      )}
      {action && <Button variant="tonal" {...action} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });
