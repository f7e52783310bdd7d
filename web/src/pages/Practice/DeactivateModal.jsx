import { Text } from '@mantine/core';
import { deactivateMember } from '../../../../src/api/team';
import { formatCount } from '../../../../src/utils/plural';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { Notice } from '../../components/Notice';
import { showSuccess } from '../../notifications';
import { useTeamMutation } from './useTeamMutation';

export function DeactivateModal({ member, onClose }) {
  const { id, displayName, unapprovedNoteCount, upcomingAppointmentCount } = member;
  const deactivate = useTeamMutation({
    mutationFn: () => deactivateMember(apiClient, id),
    onSuccess: () => {
      showSuccess(`${displayName} has been deactivated.`);
      onClose();
    },
  });

  return (
    <ConfirmModal
      title={`Deactivate ${displayName}?`}
      confirmLabel="Deactivate"
      mutation={deactivate}
      onClose={onClose}
    >
      <Text>
        They’ll be signed out everywhere and can’t sign in until you invite them again. Their
        approved summaries stay in the record.
      </Text>
      {unapprovedNoteCount > 0 && (
        <Notice color="warning">
          They have {formatCount(unapprovedNoteCount, 'unapproved note')}. Nobody else can read or
          approve their notes, so ask them to finish first.
        </Notice>
      )}
      {upcomingAppointmentCount > 0 && (
        <Notice>
          They have {formatCount(upcomingAppointmentCount, 'upcoming appointment')} to cancel or
          hand over in the calendar.
        </Notice>
      )}
    </ConfirmModal>
  );
}
