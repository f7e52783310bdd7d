import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CenteredIntro } from '../../components/CenteredIntro';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSubmission } from '../../hooks/useSubmission';
import { signOut } from '../../store/auth/authThunks';
import { enrolBiometricKey } from '../../store/auth/signInThunks';
import { SignInNotice } from './SignInNotice';

const PROMPT_MESSAGES = {
  failed: 'That didn’t match. Try again.',
  unavailable: 'Your phone didn’t allow that. Check its settings, then try again.',
};

function useEnrolment() {
  const dispatch = useDispatch();
  const { biometrics } = useServices();
  const publicKeyRef = useRef(null);
  const [promptStatus, setPromptStatus] = useState(null);
  const { submit, isSubmitting, error } = useSubmission();

  function enrolBiometrics() {
    setPromptStatus(null);
    submit(async () => {
      publicKeyRef.current ??= await biometrics.createKeyPair();
      setPromptStatus(await dispatch(enrolBiometricKey(publicKeyRef.current)));
    });
  }

  return { enrolBiometrics, isSubmitting, error, promptMessage: PROMPT_MESSAGES[promptStatus] };
}

export function EnrolmentScreen() {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const sensor = useBiometricSensor();
  const { enrolBiometrics, isSubmitting, error, promptMessage } = useEnrolment();

  const returnToSignIn = () => dispatch(signOut());
  useHardwareBack(returnToSignIn);
  const header = <Header title="Protect this phone" onBack={returnToSignIn} />;

  if (sensor.isMissing) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label="Open Settings"
            icon={Settings}
            onPress={() => permissions.openSettings()}
          />
        }
      >
        <CenteredIntro
          graphic={<IconTile icon={sensor.icon} tone="warning" size={72} />}
          title="Set up face or fingerprint unlock"
          message="Stillnote needs one to protect your clients’ records. Set it up in your phone’s Settings and allow Stillnote to use it, then come back here."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={`Turn on ${sensor.name}`}
          icon={sensor.icon}
          isLoading={isSubmitting}
          onPress={enrolBiometrics}
        />
      }
    >
      <CenteredIntro
        graphic={<IconTile icon={sensor.icon} size={72} />}
        title="One last step"
        message={`Stillnote uses ${sensor.name} so that only you can open your clients’ records.`}
      />
      {error && <SignInNotice code={error.code} />}
      {promptMessage && <Banner icon={CircleAlert} message={promptMessage} />}
      <ListCard>
        <ListRow icon={Lock} title="Unlocks the app" subtitle="Every time you open it" />
        <ListRow
          icon={BadgeCheck}
          title="Signs your approvals"
          subtitle="Only you can put a summary on the record"
        />
      </ListCard>
    </Screen>
  );
}
