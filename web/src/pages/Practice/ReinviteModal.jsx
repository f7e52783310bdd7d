import { Text } from '@mantine/core';
import { useState } from 'react';
import { reinviteMember } from '../../../../src/api/team';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { InvitationLinkModal } from './InvitationLinkModal';
import { useTeamMutation } from './useTeamMutation';

function describeConsequence(status) {
  if (status === 'deactivated') {
    return 'This brings back their account. With the link they choose a new password and authenticator.';
  }
  if (status === 'invited' || status === 'invitationExpired') {
    return 'The earlier link stops working.';
  }
  return 'Use this when they’ve forgotten their password or lost their authenticator. They’ll be signed out everywhere, and their password, authenticator and passkeys stop working. Their notes are kept.';
}

export function ReinviteModal({ member, onClose }) {
  const [link, setLink] = useState(null);
  const reinvite = useTeamMutation({
    mutationFn: () => reinviteMember(apiClient, member.id),
    onSuccess: setLink,
  });

  if (link) {
    return <InvitationLinkModal displayName={member.displayName} link={link} onClose={onClose} />;
  }
  return (
    <ConfirmModal
      title={`Invite ${member.displayName} again?`}
      confirmLabel="Create new link"
      color="primary"
      mutation={reinvite}
      onClose={onClose}
    >
      <Text>{describeConsequence(member.status)}</Text>
    </ConfirmModal>
  );
}
