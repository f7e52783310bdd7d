import { Button } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link, useLocation } from 'react-router';
import { acceptInvitation, openInvitation } from '../../../../src/api/invitations';
import { apiClient } from '../../apiClient';
import { PublicPage } from '../../components/PublicPage';
import { QueryState } from '../../components/QueryState';
import { getDeviceId, getDeviceName } from '../../session/device';
import { restartApp } from '../../hooks/useSession';
import { AuthenticatorStep } from './AuthenticatorStep';
import { PasswordStep } from './PasswordStep';

function InvalidInvitation() {
  return (
    <PublicPage
      title="This invitation no longer works"
      subtitle="It has been used, replaced or has expired. If you’ve already set up your account, sign in. Otherwise ask whoever sent it for a new link."
    >
      <Button component={Link} to="/" h={52}>
        Sign in
      </Button>
    </PublicPage>
  );
}

export function InvitationPage() {
  const token = useLocation().hash.slice(1);
  const [password, setPassword] = useState(null);

  const invitationQuery = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => openInvitation(apiClient, token),
    // Each response holds a new authenticator secret, which would replace the scanned one.
    staleTime: Infinity,
  });
  const invitation = invitationQuery.data;

  const acceptance = useMutation({
    mutationFn: code =>
      acceptInvitation(apiClient, {
        token,
        password,
        code,
        authenticatorSecret: invitation.authenticatorSecret,
        deviceId: getDeviceId(),
        deviceName: getDeviceName(),
      }),
    onSuccess: restartApp,
  });

  if ([invitationQuery, acceptance].some(({ error }) => error?.code === 'invitation_invalid')) {
    return <InvalidInvitation />;
  }
  if (!invitation) {
    return (
      <PublicPage title="Your invitation">
        <QueryState query={invitationQuery} />
      </PublicPage>
    );
  }
  if (password === null) {
    return <PasswordStep invitation={invitation} onSubmit={setPassword} />;
  }
  return <AuthenticatorStep invitation={invitation} acceptance={acceptance} />;
}
