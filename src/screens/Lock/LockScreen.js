import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { CenteredIntro } from '../../components/CenteredIntro';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { MAX_FAILED_UNLOCK_COUNT, selectRemainingUnlockCount } from '../../store/lock/lockSlice';
import { unlockWithPasscode } from '../../store/lock/lockThunks';
import { selectIsRecordingActive } from '../../store/recordingSlice';
import { SPACING } from '../../theme/tokens';
import { formatCount } from '../../utils/plural';
import { useUnlock } from './useUnlock';

export function LockScreen() {
  const dispatch = useDispatch();
  const sensor = useBiometricSensor();
  const { unlockApp, isSensorUnavailable } = useUnlock();
  const remainingCount = useSelector(selectRemainingUnlockCount);
  const isRecordingActive = useSelector(selectIsRecordingActive);

  // Without these, the keyboard and the back action would reach the concealed screen.
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(() => BackHandler.exitApp());

  const passcodeProps = {
    label: 'Use passcode',
    icon: KeyRound,
    onPress: () => dispatch(unlockWithPasscode()),
  };
  const biometricProps = { label: 'Unlock', icon: sensor.icon, onPress: unlockApp };

  return (
    <Screen
      isCentered
      footer={<Button {...(isSensorUnavailable ? passcodeProps : biometricProps)} />}
      footerAccessory={
        isSensorUnavailable ? (
          <TextButton {...biometricProps} label={`Try ${sensor.name} again`} />
        ) : (
          <TextButton {...passcodeProps} />
        )
      }
    >
      <CenteredIntro
        graphic={<BrandMark size={72} />}
        title="Stillnote is locked"
        titleVariant="display"
        message={
          isSensorUnavailable
            ? `Your phone can’t use ${sensor.name} right now. Unlock with its passcode.`
            : 'Unlock to see your day.'
        }
      >
        {isRecordingActive && (
          <Badge
            icon={Pause}
            tone="warning"
            label="Recording paused. Your transcript is safe."
            style={styles.badge}
          />
        )}
      </CenteredIntro>
      {remainingCount < MAX_FAILED_UNLOCK_COUNT && (
        <Banner
          icon={CircleAlert}
          message={`That didn’t match. ${formatCount(remainingCount, 'attempt')} left before you’re signed out.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.sm } });
