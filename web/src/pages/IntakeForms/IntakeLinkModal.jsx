import { Button, Stack, Text } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { createIntakeLink } from '../../../../src/api/intake';
import { formatDate } from '../../../../src/utils/dates';
import { apiClient } from '../../apiClient';
import { ClientSelect } from '../../components/ClientSelect';
import { CopyLink } from '../../components/CopyLink';
import { FormActions } from '../../components/FormActions';
import { FormModal } from '../../components/FormModal';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../errors';
import { useClientMutation } from '../../hooks/useClientMutation';
import { useClients } from '../../hooks/useClients';

// The button that had focus is gone once the link exists.
function focusCopyButton(container) {
  container?.querySelector('button').focus();
}

/** Creates a link for `client`, or asks for a client when it is omitted. */
export function IntakeLinkModal({ client, onClose }) {
  const form = useForm({
    initialValues: { clientId: client?.id ?? null },
    validate: { clientId: isNotEmpty('Choose a client.') },
  });
  const create = useClientMutation({
    mutationFn: ({ clientId }) => createIntakeLink(apiClient, clientId),
  });

  return (
    <FormModal onClose={onClose} title="New intake link" size="lg">
      {/* Enter in the link's field submits too, and a second link would cancel the copied one. */}
      <form onSubmit={form.onSubmit(values => !create.isSuccess && create.mutate(values))}>
        <Stack>
          {client ? (
            <Text fw={700}>For {client.fullName}</Text>
          ) : (
            <ClientField readOnly={create.isSuccess} {...form.getInputProps('clientId')} />
          )}
          {create.isSuccess ? (
            <>
              <div ref={focusCopyButton}>
                <CopyLink label="Intake link" url={create.data.url} />
              </div>
              <Notice>
                Copy it now and send it yourself, as it isn’t shown again. It can be filled in once,
                until {formatDate(create.data.expiresAt)}.
              </Notice>
            </>
          ) : (
            <Text c="dimmed">
              You’ll get a private link to send by text or email. The form asks for their details,
              what brings them, and each consent. Any earlier link for them stops working.
            </Text>
          )}
          {create.isError && <Notice color="danger">{getErrorMessage(create.error)}</Notice>}
        </Stack>
        <FormActions>
          <Button variant="default" onClick={onClose}>
            {create.isSuccess ? 'Done' : 'Cancel'}
          </Button>
          {!create.isSuccess && (
            <Button type="submit" loading={create.isPending} data-autofocus>
              Create link
            </Button>
          )}
        </FormActions>
      </form>
    </FormModal>
  );
}

function ClientField({ error, ...selectProps }) {
  const query = useClients();
  return (
    <ClientSelect
      clients={query.data ?? []}
      description="Someone new? Add them in Clients first; a name is enough."
      error={query.isError ? getErrorMessage(query.error) : error}
      data-autofocus
      {...selectProps}
    />
  );
}
