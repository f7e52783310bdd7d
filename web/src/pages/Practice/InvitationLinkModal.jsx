import { Button, Modal, Stack, Text } from '@mantine/core';
import { formatDate } from '../../../../src/utils/dates';
import { CopyLink } from '../../components/CopyLink';
import { FormActions } from '../../components/FormActions';
import { useFocusRestore } from '../../hooks/useFocusRestore';

export function InvitationLinkModal({ displayName, link, onClose }) {
  useFocusRestore();

  return (
    <Modal
      opened
      onClose={onClose}
      closeOnClickOutside={false}
      title={`Send this link to ${displayName}`}
      size={560}
    >
      <Stack>
        <Text>
          Stillnote sends no email, so pass it on privately: whoever opens it can set up the
          account. It works once, until {formatDate(link.expiresAt)}, and isn’t shown again.
        </Text>
        <CopyLink label="Invitation link" url={link.url} />
      </Stack>
      <FormActions>
        <Button variant="default" onClick={onClose}>
          Done
        </Button>
      </FormActions>
    </Modal>
  );
}
