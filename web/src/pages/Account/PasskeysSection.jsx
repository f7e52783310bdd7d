import { Button, Card, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import { useMutation, useQuery } from '@tanstack/react-query';
import { KeyRound, Plus } from 'lucide-react';
import { useState } from 'react';
import { fetchPasskeys, removePasskey } from '../../../../src/api/account';
import { formatDate } from '../../../../src/utils/dates';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { showSuccess } from '../../notifications';
import { AddPasskeyModal } from './AddPasskeyModal';

function RemovePasskeyModal({ passkey, onClose, onRemoved }) {
  const remove = useMutation({
    mutationFn: () => removePasskey(apiClient, passkey.id),
    onSuccess: onRemoved,
  });

  return (
    <ConfirmModal
      title={`Remove ${passkey.name}?`}
      confirmLabel="Remove passkey"
      mutation={remove}
      onClose={onClose}
    >
      <Text>
        It stops working for Stillnote. You can still sign in with your authenticator code.
      </Text>
    </ConfirmModal>
  );
}

function PasskeyList({ passkeys, onRemove }) {
  return (
    <Card p={0}>
      {passkeys.map(passkey => (
        <ListRow
          key={passkey.id}
          leading={<IconTile icon={KeyRound} />}
          title={passkey.name}
          subtitle={
            passkey.lastUsedAt
              ? `Last used ${formatDate(passkey.lastUsedAt)}`
              : `Added ${formatDate(passkey.createdAt)}`
          }
          trailing={
            <Button
              variant="subtle"
              px="sm"
              aria-label={`Remove ${passkey.name}`}
              onClick={() => onRemove(passkey)}
            >
              Remove
            </Button>
          }
        />
      ))}
      {passkeys.length === 0 && (
        <ListRow
          leading={<IconTile icon={KeyRound} color="neutral" />}
          title="No passkeys yet"
          subtitle={
            browserSupportsWebAuthn()
              ? 'Add one to sign in without typing a code.'
              : 'This browser can’t make passkeys. Try a newer one.'
          }
        />
      )}
    </Card>
  );
}

export function PasskeysSection() {
  const [isAdding, addition] = useDisclosure();
  const [selected, setSelected] = useState(null);
  const passkeysQuery = useQuery({
    queryKey: ['account', 'passkeys'],
    queryFn: () => fetchPasskeys(apiClient),
  });

  function finishChange(message) {
    passkeysQuery.refetch();
    showSuccess(message);
    addition.close();
    setSelected(null);
  }

  return (
    <Section
      title="Passkeys"
      description="Use your face, fingerprint or a security key instead of a code, here or on your phone."
      action={
        browserSupportsWebAuthn() && (
          <Button variant="light" leftSection={<Plus size={18} />} onClick={addition.open}>
            Add a passkey
          </Button>
        )
      }
    >
      <QueryState query={passkeysQuery} skeleton={<LoadingState rowCount={1} />}>
        {passkeys => <PasskeyList passkeys={passkeys} onRemove={setSelected} />}
      </QueryState>
      {isAdding && (
        <AddPasskeyModal onClose={addition.close} onAdded={() => finishChange('Passkey added.')} />
      )}
      {selected && (
        <RemovePasskeyModal
          passkey={selected}
          onClose={() => setSelected(null)}
          onRemoved={() => finishChange('Passkey removed.')}
        />
      )}
    </Section>
  );
}
