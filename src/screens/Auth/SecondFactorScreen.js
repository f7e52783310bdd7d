import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { CenteredIntro } from '../../components/CenteredIntro';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSubmission } from '../../hooks/useSubmission';
import { selectChallenge } from '../../store/auth/authSlice';
import { signOut } from '../../store/auth/authThunks';
import { verifyCode, verifyPasskey } from '../../store/auth/signInThunks';
import { CodeInput } from './CodeInput';
import { SignInNotice } from './SignInNotice';

export function SecondFactorScreen() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { passkeys } = useServices();
  const challenge = useSelector(selectChallenge);
  const [code, setCode] = useState('');
  const { submit, isSubmitting, error } = useSubmission();

  const canUsePasskey = Boolean(challenge?.passkeyOptions) && passkeys.isSupported();
  const returnToSignIn = () => dispatch(signOut());
  useHardwareBack(returnToSignIn);

  async function submitCode(completeCode) {
    await submit(() => dispatch(verifyCode(completeCode)));
    setCode('');
  }

  return (
    <Screen header={<Header title="Confirm it’s you" onBack={returnToSignIn} />}>
      <CenteredIntro
        graphic={<IconTile icon={Smartphone} size={72} />}
        title="Enter your 6-digit code"
        message="Open your authenticator app and type the code shown for Stillnote."
      />
      <CodeInput
        value={code}
        isInvalid={error?.code === 'invalid_code' && code === ''}
        onChange={setCode}
        onComplete={submitCode}
      />
      {isSubmitting && <ActivityIndicator aria-label="Checking" color={colors.primary} />}
      {error && <SignInNotice code={error.code} />}
      {canUsePasskey && (
        <Button
          label="Use a passkey instead"
          icon={KeyRound}
          variant="tonal"
          isDisabled={isSubmitting}
          onPress={() => submit(() => dispatch(verifyPasskey()))}
        />
      )}
    </Screen>
  );
}
