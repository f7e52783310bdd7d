import { Button, Card, Stack } from '@mantine/core';
import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import { KeyRound } from 'lucide-react';
import { CodeInput } from '../../components/CodeInput';
import { SignInError } from './SignInError';

export function SecondFactorForm({ signIn }) {
  const { challenge, codeMutation, passkeyMutation, error, restart } = signIn;
  const canUsePasskey = challenge.passkeyOptions && browserSupportsWebAuthn();

  return (
    <Card>
      <Stack>
        <CodeInput mutation={codeMutation} />
        {error && <SignInError error={error} />}
        {canUsePasskey && (
          <Button
            variant="light"
            h={52}
            leftSection={<KeyRound size={18} />}
            loading={passkeyMutation.isPending}
            onClick={() => passkeyMutation.mutate()}
          >
            Use a passkey instead
          </Button>
        )}
        <Button variant="transparent" onClick={restart}>
          Back
        </Button>
      </Stack>
    </Card>
  );
}
