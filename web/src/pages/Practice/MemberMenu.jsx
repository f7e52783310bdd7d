import { ActionIcon, Menu } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { Ellipsis, Link2, LockOpen, ShieldCheck, UserX } from 'lucide-react';
import { useState } from 'react';
import { setMemberAdmin, unlockMember } from '../../../../src/api/team';
import { apiClient } from '../../apiClient';
import { getErrorMessage } from '../../errors';
import { showError, showSuccess } from '../../notifications';
import { DeactivateModal } from './DeactivateModal';
import { ReinviteModal } from './ReinviteModal';
import { MEMBERS_QUERY_KEY, useTeamMutation } from './useTeamMutation';

export function MemberMenu({ member }) {
  const { id, displayName, status, isPracticeAdmin } = member;
  const queryClient = useQueryClient();
  const [openModal, setOpenModal] = useState(null);

  const unlock = useTeamMutation({
    mutationFn: () => unlockMember(apiClient, id),
    onSuccess: () => showSuccess(`${displayName} can sign in again.`),
    onError: error => showError(getErrorMessage(error)),
  });
  const changeAdmin = useTeamMutation({
    mutationFn: isAdmin => setMemberAdmin(apiClient, id, isAdmin),
    onSuccess: (_, isAdmin) =>
      showSuccess(`${displayName} is ${isAdmin ? 'now' : 'no longer'} an admin.`),
    onError: error => showError(getErrorMessage(error)),
  });

  return (
    <>
      {/* The deactivation warning needs the counts as they are now. */}
      <Menu onOpen={() => queryClient.invalidateQueries({ queryKey: MEMBERS_QUERY_KEY })}>
        <Menu.Target>
          <ActionIcon color="neutral" aria-label={`Manage ${displayName}`}>
            <Ellipsis size={20} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {status === 'locked' && (
            <Menu.Item leftSection={<LockOpen size={18} />} onClick={() => unlock.mutate()}>
              Unlock
            </Menu.Item>
          )}
          <Menu.Item leftSection={<Link2 size={18} />} onClick={() => setOpenModal('reinvite')}>
            Invite again
          </Menu.Item>
          <Menu.Item
            leftSection={<ShieldCheck size={18} />}
            onClick={() => changeAdmin.mutate(!isPracticeAdmin)}
          >
            {isPracticeAdmin ? 'Remove admin access' : 'Make an admin'}
          </Menu.Item>
          {status !== 'deactivated' && (
            <Menu.Item leftSection={<UserX size={18} />} onClick={() => setOpenModal('deactivate')}>
              Deactivate
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {openModal === 'reinvite' && (
        <ReinviteModal member={member} onClose={() => setOpenModal(null)} />
      )}
      {openModal === 'deactivate' && (
        <DeactivateModal member={member} onClose={() => setOpenModal(null)} />
      )}
    </>
  );
}
