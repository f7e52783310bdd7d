import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CenteredIntro } from '../../components/CenteredIntro';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../theme/tokens';
import { SignInNotice } from './SignInNotice';
import { useSignInForm } from './useSignInForm';

export function SignInScreen() {
  const form = useSignInForm();
  const passwordRef = useRef(null);
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  return (
    <Screen isCentered>
      <CenteredIntro
        graphic={<BrandMark size={64} />}
        title="Stillnote"
        titleVariant="display"
        message="Stay with your client. The notes can follow."
      />
      {form.signOutReason && <SignInNotice code={form.signOutReason} />}
      <Card style={styles.card}>
        <TextField
          label="Email"
          icon={Mail}
          value={form.email}
          onChangeText={form.setEmail}
          error={form.fieldErrors.email}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <TextField
          ref={passwordRef}
          label="Password"
          icon={Lock}
          value={form.password}
          onChangeText={form.setPassword}
          error={form.fieldErrors.password}
          secureTextEntry={!isPasswordShown}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
          trailing={
            <IconButton
              icon={isPasswordShown ? EyeOff : Eye}
              label={isPasswordShown ? 'Hide what you typed' : 'Show what you typed'}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
        {form.error && <SignInNotice code={form.error.code} details={form.error.details} />}
        <Button label="Continue" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg, padding: 20 } });
