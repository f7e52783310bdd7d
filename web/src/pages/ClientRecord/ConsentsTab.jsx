import { Button, Card, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { History } from 'lucide-react';

import { revokeConsent } from '../../../../src/api/clientAdmin';
import { CONSENT_KINDS, CONSENT_LABELS, hasValidConsent } from '../../../../src/utils/consents';
import { formatDate } from '../../../../src/utils/dates';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useClientMutation } from '../../hooks/useClientMutation';
import { showSuccess } from '../../notifications';
import { CONSENT_ICONS } from '../../consentIcons';
import { ConsentRow } from './ConsentRow';
import { GrantConsentModal } from './GrantConsentModal';

const CONSENT_TEXTS = {
  treatment: {
    purpose: 'Agreement to counselling, and to the practice keeping a record.',
    revocation: 'The file will show that the client has withdrawn consent.',
  },
  recording: {
    purpose: 'Lets the phone turn a session into text. Audio isn’t kept; the transcript is.',
    revocation: 'New sessions can’t be recorded. Typed notes still work.',
  },
  aiProcessing: {
    purpose: 'Lets AI draft a summary from the transcript, for the counsellor to check.',
    revocation: 'AI can’t draft any more summaries. You can still write them.',
  },
};

function describeEnd(consent, consents) {
  if (consent.revoked) {
    return `Revoked ${formatDate(consent.revokedAt)}`;
  }
  if (!consent.expiresAt) {
    return 'No expiry';
  }
  const endDate = formatDate(consent.expiresAt);
  const isRenewed = consents.some(
    ({ kind, grantedAt }) => kind === consent.kind && grantedAt === consent.expiresAt,
  );
  if (isRenewed) {
    return `Renewed ${endDate}`;
  }
  const isExpired = new Date(consent.expiresAt) <= Date.now();
  return `${isExpired ? 'Expired' : 'Expires'} ${endDate}`;
}

export function ConsentsTab({ client }) {
  const { consents } = client;
  return (
    <Stack gap="lg">
      <SimpleGrid cols={{ base: 1, lg: 3 }}>
        {CONSENT_KINDS.map(kind => (
          <ConsentCard key={kind} client={client} kind={kind} />
        ))}
      </SimpleGrid>
      <Section title="History">
        {consents.length === 0 ? (
          <EmptyState
            icon={History}
            title="No consents yet"
            message="Record one above, or send an intake form from Profile to collect all three."
          />
        ) : (
          <Card p={0}>
            {consents.map(consent => (
              <ListRow
                key={consent.id}
                leading={<IconTile icon={CONSENT_ICONS[consent.kind]} color="neutral" />}
                title={CONSENT_LABELS[consent.kind]}
                subtitle={`Given ${formatDate(consent.grantedAt)} · ${describeEnd(consent, consents)}`}
              />
            ))}
          </Card>
        )}
      </Section>
    </Stack>
  );
}

function ConsentCard({ client, kind }) {
  const [isGranting, grantModal] = useDisclosure();
  const [isRevoking, revokeModal] = useDisclosure();
  const label = CONSENT_LABELS[kind];
  const isValid = hasValidConsent(client.consents, kind, Date.now());
  const revoke = useClientMutation({
    mutationFn: () => revokeConsent(apiClient, client.id, kind),
    onSuccess: () => {
      revokeModal.close();
      showSuccess(`${label} consent revoked.`);
    },
  });

  return (
    <Card p={0} pt={4} role="group" aria-label={`${label} consent`}>
      <ConsentRow kind={kind} consents={client.consents} />
      <Text size="sm" c="dimmed" px="md" flex={1}>
        {CONSENT_TEXTS[kind].purpose}
      </Text>
      <Group gap="sm" p="md" grow>
        <Button variant="light" onClick={grantModal.open}>
          {isValid ? 'Renew' : 'Record consent'}
        </Button>
        {isValid && (
          <Button variant="default" onClick={revokeModal.open}>
            Revoke
          </Button>
        )}
      </Group>
      {isRevoking && (
        <ConfirmModal
          title={`${label}: revoke consent?`}
          confirmLabel="Revoke consent"
          cancelLabel="Keep consent"
          mutation={revoke}
          onClose={revokeModal.close}
        >
          {CONSENT_TEXTS[kind].revocation} What is already in the record stays.
        </ConfirmModal>
      )}
      {isGranting && <GrantConsentModal client={client} kind={kind} onClose={grantModal.close} />}
    </Card>
  );
}
