import { Button, Card, Grid, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Archive, ArchiveRestore, Pencil, ScrollText } from 'lucide-react';

import { updateClient } from '../../../../src/api/clientAdmin';
import { CONSENT_KINDS } from '../../../../src/utils/consents';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { DetailList } from '../../components/DetailList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getErrorMessage } from '../../errors';
import { useClientMutation } from '../../hooks/useClientMutation';
import { useCurrentUser } from '../../hooks/useSession';
import { showError, showSuccess } from '../../notifications';
import { DETAIL_LABELS, formatDetail } from '../Clients/clientDetails';
import { ClientFormModal } from '../Clients/ClientFormModal';
import { ConsentRow } from './ConsentRow';
import { IntakeCard } from './IntakeCard';

export function ProfileTab({ client }) {
  const [isEditing, editor] = useDisclosure();
  const { isPracticeAdmin } = useCurrentUser();

  return (
    <Grid gap="lg">
      <Grid.Col span={{ base: 12, lg: 7 }}>
        <Stack>
          <Section title="Details">
            <DetailList
              items={Object.entries(DETAIL_LABELS).map(([field, label]) => ({
                label,
                value: formatDetail(client, field),
              }))}
            />
          </Section>
          <Group gap="sm">
            <Button variant="light" leftSection={<Pencil size={18} />} onClick={editor.open}>
              Edit details
            </Button>
            <StatusButton client={client} />
          </Group>
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 5 }}>
        <Stack gap="lg">
          <Section title="Consents">
            <Card p={0}>
              {CONSENT_KINDS.map(kind => (
                <ConsentRow key={kind} kind={kind} consents={client.consents} />
              ))}
            </Card>
          </Section>
          <Section title="Intake form">
            <IntakeCard client={client} />
          </Section>
          {isPracticeAdmin && (
            <Card p={0}>
              <ListRow
                to={`/audit-log?clientId=${client.id}`}
                leading={<IconTile icon={ScrollText} />}
                title="File activity"
                subtitle="Who has viewed, edited or exported it"
              />
            </Card>
          )}
        </Stack>
      </Grid.Col>
      {isEditing && <ClientFormModal client={client} onClose={editor.close} />}
    </Grid>
  );
}

function StatusButton({ client }) {
  const [isConfirming, confirmation] = useDisclosure();
  const isClosed = client.status === 'closed';
  const close = useClientMutation({
    mutationFn: () => updateClient(apiClient, client.id, { status: 'closed' }),
    onSuccess: () => {
      confirmation.close();
      showSuccess('File closed.');
    },
  });
  const reopen = useClientMutation({
    mutationFn: () => updateClient(apiClient, client.id, { status: 'active' }),
    onSuccess: () => showSuccess('File reopened.'),
    onError: error => showError(getErrorMessage(error)),
  });

  return (
    <>
      <Button
        variant="default"
        leftSection={isClosed ? <ArchiveRestore size={18} /> : <Archive size={18} />}
        loading={reopen.isPending}
        onClick={isClosed ? () => reopen.mutate() : confirmation.open}
      >
        {isClosed ? 'Reopen file' : 'Close file'}
      </Button>
      {isConfirming && (
        <ConfirmModal
          title="Close this file?"
          confirmLabel="Close file"
          cancelLabel="Keep open"
          color="primary"
          mutation={close}
          onClose={confirmation.close}
        >
          Nothing is deleted, and you can reopen it at any time. Booked sessions stay in the
          calendar until you cancel them.
        </ConfirmModal>
      )}
    </>
  );
}
