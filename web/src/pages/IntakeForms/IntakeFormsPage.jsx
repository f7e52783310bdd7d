import { Badge, Button, Card, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ClipboardList, Plus } from 'lucide-react';

import { cancelIntakeLink } from '../../../../src/api/intake';
import { apiClient } from '../../apiClient';
import { ConfirmModal } from '../../components/ConfirmModal';
import { EmptyState } from '../../components/EmptyState';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { useClientMutation } from '../../hooks/useClientMutation';
import { showSuccess } from '../../notifications';
import { IntakeLinkModal } from './IntakeLinkModal';
import { describeIntakeForm, hasAnswers, INTAKE_STATUSES, isLinkExpired } from './intakeStatuses';
import { useIntakeForms } from './useIntakeForms';

const GROUPS = [
  { title: 'To review', statuses: ['received'] },
  { title: 'Waiting for the client', statuses: ['sent'] },
  { title: 'Recently reviewed', statuses: ['accepted', 'dismissed'] },
];

export function IntakeFormsPage() {
  const query = useIntakeForms();
  const [isCreatingLink, linkModal] = useDisclosure();

  return (
    <Page
      title="Intake forms"
      actions={
        <Button leftSection={<Plus size={18} />} onClick={linkModal.open}>
          New intake link
        </Button>
      }
    >
      <QueryState query={query}>
        {forms =>
          forms.length === 0 ? (
            <EmptyState
              icon={ClipboardList}
              title="No intake forms yet"
              message="Send a client a private link, and they can give you their details and consents before the first session."
            />
          ) : (
            GROUPS.map(({ title, statuses }) => (
              <FormGroup
                key={title}
                title={title}
                forms={forms.filter(form => statuses.includes(form.status))}
              />
            ))
          )
        }
      </QueryState>
      {isCreatingLink && <IntakeLinkModal onClose={linkModal.close} />}
    </Page>
  );
}

function FormGroup({ title, forms }) {
  if (forms.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card p={0}>
        {forms.map(form => (
          <ListRow
            key={form.id}
            to={hasAnswers(form) && `/intake-forms/${form.id}`}
            leading={<InitialsAvatar name={form.client.fullName} />}
            title={form.client.fullName}
            subtitle={
              <Text inherit c={isLinkExpired(form) ? 'warning' : undefined}>
                {describeIntakeForm(form)}
              </Text>
            }
            trailing={
              hasAnswers(form) ? (
                <Badge color={INTAKE_STATUSES[form.status].color}>
                  {INTAKE_STATUSES[form.status].label}
                </Badge>
              ) : (
                <CancelLinkButton form={form} />
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function CancelLinkButton({ form }) {
  const [isConfirming, confirmation] = useDisclosure();
  const cancel = useClientMutation({
    mutationFn: () => cancelIntakeLink(apiClient, form.id),
    onSuccess: () => showSuccess('Link cancelled.'),
  });

  return (
    <>
      <Button
        variant="subtle"
        aria-label={`Cancel link for ${form.client.fullName}`}
        onClick={confirmation.open}
      >
        Cancel link
      </Button>
      {isConfirming && (
        <ConfirmModal
          title="Cancel this link?"
          confirmLabel="Cancel link"
          cancelLabel="Keep link"
          mutation={cancel}
          onClose={confirmation.close}
        >
          {form.client.fullName} won’t be able to use it. You can create a new one at any time.
        </ConfirmModal>
      )}
    </>
  );
}
