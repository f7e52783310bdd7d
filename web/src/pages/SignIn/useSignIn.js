import { startAuthentication } from '@simplewebauthn/browser';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isChallengeEnded, submitLogin, submitSecondFactor } from '../../../../src/api/auth';
import { apiClient } from '../../apiClient';
import { SESSION_QUERY_KEY } from '../../queryClient';
import { getDeviceId, getDeviceName } from '../../session/device';

export function useSignIn() {
  const queryClient = useQueryClient();
  const [email, setEmail] = useState('');
  const [challenge, setChallenge] = useState(null);
  const [error, setError] = useState(null);

  const passwordMutation = useMutation({
    mutationFn: credentials =>
      submitLogin(apiClient, {
        ...credentials,
        kind: 'web',
        deviceId: getDeviceId(),
        deviceName: getDeviceName(),
      }),
    gcTime: 0,
    onMutate: credentials => {
      setEmail(credentials.email);
      setError(null);
    },
    onSuccess: setChallenge,
    onError: setError,
  });

  const secondFactorCallbacks = {
    onMutate: () => setError(null),
    onSuccess: session => queryClient.setQueryData(SESSION_QUERY_KEY, session),
    onError: secondFactorError => {
      setError(secondFactorError);
      if (isChallengeEnded(secondFactorError)) {
        setChallenge(null);
      }
    },
  };

  const codeMutation = useMutation({
    mutationFn: code => submitSecondFactor(apiClient, { challengeId: challenge.challengeId, code }),
    ...secondFactorCallbacks,
  });

  const passkeyMutation = useMutation({
    mutationFn: async () =>
      submitSecondFactor(apiClient, {
        challengeId: challenge.challengeId,
        passkeyAssertion: await startAuthentication({
          optionsJSON: challenge.passkeyOptions,
        }),
      }),
    ...secondFactorCallbacks,
  });

  function restart() {
    setChallenge(null);
    setError(null);
  }

  return { email, challenge, error, passwordMutation, codeMutation, passkeyMutation, restart };
}
